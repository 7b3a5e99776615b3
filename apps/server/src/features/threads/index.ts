export { entryTextColumns } from './derived';
export type { ThreadHost, ThreadSubject } from './host';
export { entryCountOf, quoteOf } from './reading';
export { threadRoutes } from './routes';
export { addEntry } from './writing';
