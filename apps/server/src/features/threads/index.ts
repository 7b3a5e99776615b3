export type { ThreadHost } from './host';
export { entryCountOf, quoteOf } from './reading';
export { threadRoutes } from './routes';
export { addEntry } from './writing';
