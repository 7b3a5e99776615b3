import { z } from 'zod';

/** `zh` is Simplified Chinese. */
export const Language = z.enum(['en', 'de', 'zh'], 'Choose one of the languages offered.');
export type Language = z.infer<typeof Language>;
