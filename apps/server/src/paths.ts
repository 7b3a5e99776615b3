import { join } from 'node:path';

// `src` and the bundle's `dist` are siblings, so these hold for both.
export const MIGRATIONS_FOLDER = join(import.meta.dirname, '../migrations');
export const WEB_FOLDER = join(import.meta.dirname, '../../mobile/dist');
export const IMPORT_READER = join(import.meta.dirname, '../dist/importReader.js');
