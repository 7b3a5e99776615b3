export { addEntry } from './entries';
export { entryCountOf, quoteOf, remainingEntries } from './listEntries';
export { entriesRebuild } from './rebuilds';
export { threadRoutes } from './routes';
export { hasThread, type ThreadedSubject } from './thread';
