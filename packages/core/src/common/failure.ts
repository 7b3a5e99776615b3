import { z } from 'zod';

export const Failure = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** By field name; a nested field is a dotted path, such as `templates.0.title`. */
    fields: z.record(z.string(), z.string()).optional(),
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
