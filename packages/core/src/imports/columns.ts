import { z } from 'zod';

import { repeatable } from '../common';

export const SHEET_COLUMN_LIMIT = 200;

/** Stands in place of a field, for a column that is not imported. */
export const NO_FIELD = 'none';

/** A column of a spreadsheet, and what it is read as. */
export interface SheetColumn<Field extends string> {
  heading: string;
  /** Its first value. */
  sample: string;
  field: Field | typeof NO_FIELD;
}

/** What each column is read as, from the left. */
export type ColumnChoice<Field extends string> = SheetColumn<Field>['field'][];

export function sheetColumns<Field extends string>(
  fields: readonly Field[],
): z.ZodType<SheetColumn<Field>[]> {
  const field: z.ZodType<SheetColumn<Field>['field']> = z.literal([...fields, NO_FIELD]);
  return z.array(z.object({ heading: z.string(), sample: z.string(), field }));
}

/** A query parameter that is given once for each column. */
export function columnChoice<Field extends string>(
  fields: readonly Field[],
): z.ZodType<ColumnChoice<Field>> {
  return repeatable(z.literal([...fields, NO_FIELD]), SHEET_COLUMN_LIMIT);
}
