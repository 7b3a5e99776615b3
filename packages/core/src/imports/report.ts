import { z } from 'zod';

import { QueryFlag } from '../common';

export const IMPORT_LIMIT_MB = 20;
/** Rows, events or cards in one file. */
export const IMPORT_ROW_LIMIT = 20_000;

export const ImportQuery = z.object({
  /** Tells what would happen, and stores nothing. */
  preview: QueryFlag.default(false),
});

export const ImportProblem = z.object({
  /** A place in the file, such as "Line 7". */
  where: z.string(),
  message: z.string(),
  /** False when it is imported all the same, with the change that the message names. */
  leftOut: z.boolean(),
});
export type ImportProblem = z.infer<typeof ImportProblem>;

export const ImportReport = z.object({
  added: z.int(),
  /** Those that were there already. */
  unchanged: z.int(),
  problems: z.array(ImportProblem),
});
export type ImportReport = z.infer<typeof ImportReport>;
