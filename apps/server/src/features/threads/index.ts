export { addEntry } from './entries';
export { entryCountOf, quoteOf } from './listEntries';
export { threadRoutes } from './routes';
export type { ThreadedSubject } from './thread';
