import { Language } from '@office/core/languages';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** The first of the asker's languages that is offered, whatever its region. */
export function languageOf(http: Context): Language {
  return accepts(http, {
    header: 'Accept-Language',
    supports: Language.options,
    default: 'en',
    match: (wanted, { supports }) =>
      wanted
        .filter(({ q }) => q > 0)
        .map(({ type }) => type.toLowerCase().replace(/-.*/, ''))
        .find((language) => supports.includes(language)) ?? 'en',
  }) as Language;
}
