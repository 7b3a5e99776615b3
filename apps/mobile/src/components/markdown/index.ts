export { Markdown } from './Markdown';
export type { Handbook } from './types';
