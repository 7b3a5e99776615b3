import { z } from 'zod';

import { Id, text, Version } from '../common';

export const LABEL_LIMIT = 50;
export const TASK_LABEL_LIMIT = 10;
export const LABEL_NAME_LIMIT = 30;

export const LabelColor = z.enum(
  ['blue', 'green', 'orange', 'purple', 'red', 'teal', 'yellow', 'pink', 'grey'],
  'Choose blue, green, orange, purple, red, teal, yellow, pink or grey.',
);
export type LabelColor = z.infer<typeof LabelColor>;

export const Label = z.object({
  id: Id,
  boardId: Id,
  name: z.string(),
  color: LabelColor,
  version: Version,
});
export type Label = z.infer<typeof Label>;

const LabelFields = z.object({ name: text(1, LABEL_NAME_LIMIT), color: LabelColor.optional() });

export const NewLabel = LabelFields.extend({ id: Id.optional() });
export type NewLabel = z.infer<typeof NewLabel>;

export const LabelEdit = LabelFields.extend({ version: Version }).partial();
export type LabelEdit = z.infer<typeof LabelEdit>;

/** The first of the colours that a board's labels use least. */
export function spareColor(labels: Pick<Label, 'color'>[]): LabelColor {
  const uses = (color: LabelColor): number =>
    labels.filter((label) => label.color === color).length;
  return LabelColor.options.reduce((spare, color) => (uses(color) < uses(spare) ? color : spare));
}

/** Those of a board's labels that a list of ids names, in the board's order. */
export function labelsAmong(labels: Label[], ids: string[]): Label[] {
  return labels.filter(({ id }) => ids.includes(id));
}
