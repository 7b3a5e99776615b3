export { Changes } from './Changes';
export { Markdown } from './Markdown';
export type { Handbook } from './types';
