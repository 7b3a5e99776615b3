import { z } from 'zod';

/** A message for translating: its English sentence with `{{placeholders}}`, and what fills them. */
export const Wording = z.object({ key: z.string(), values: z.record(z.string(), z.string()) });
export type Wording = z.infer<typeof Wording>;

export const Failure = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    ...Wording.partial().shape,
    /** By field name; a nested field is a dotted path, such as `templates.0.title`. */
    fields: z.record(z.string(), z.string()).optional(),
    fieldKeys: z.record(z.string(), Wording).optional(),
  }),
});
export type Failure = z.infer<typeof Failure>;

export type FieldErrors = Record<string, string>;

/**
 * Turns a rule that spans fields into a schema refinement. The server also runs the bare rule on
 * a stored thing merged with a partial edit, so both paths refuse in the same words.
 */
export function refineWith<T>(
  rule: (value: T) => FieldErrors,
): (value: T, context: z.RefinementCtx) => void {
  return (value, context) => {
    for (const [field, message] of Object.entries(rule(value))) {
      context.addIssue({ code: 'custom', path: field.split('.'), message });
    }
  };
}
