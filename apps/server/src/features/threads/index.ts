export { entryTextColumns } from './computedColumns';
export { addEntry, assertOwnEntry } from './entries';
export { entryCountOf, quoteOf, remainingEntries } from './listEntries';
export { deleteReactions, react } from './reactions';
export { entriesRebuild } from './rebuilds';
export { threadRoutes } from './routes';
export { searchedEntries } from './search';
export { hasThread, lockThread, type ThreadedSubject } from './thread';
