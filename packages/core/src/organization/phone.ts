import { clearableText, plainForm } from '../common';

const PHONE_LIMIT = 40;
const PHONE = /^(?=.*\d)([\d\s+()./#*,\u2010-\u2015-]|ext|x)+$/i;

export const WorkPhone = clearableText(PHONE_LIMIT)
  .transform((phone) => phone && plainForm(phone).trim())
  .refine(
    (phone) => phone === null || PHONE.test(phone),
    'Enter a number such as +49 30 901820 ext. 12.',
  );

/** The link that dials a number as people write it. An extension follows a pause. */
export function phoneUrl(phone: string): string {
  const dialled = phone
    // The 0 in "+44 (0)20" is dialled only without the country code.
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/ext|x/gi, ',')
    .replace(/[^\d+#*,]/g, '');
  return `tel:${dialled.replaceAll('#', '%23')}`;
}
