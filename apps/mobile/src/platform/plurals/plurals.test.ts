import { Language } from '@office/core/languages';

const { PluralRules, Locale } = Intl;
afterAll(() => void Object.assign(Intl, { PluralRules, Locale }));

const formsBy = (Rules) =>
  Language.options.map((language) =>
    [0, 1, 2, 21].map((count) => new Rules(language).select(count)),
  );

it('gives an engine like Hermes the plural rules of every language', () => {
  Object.assign(Intl, { PluralRules: undefined, Locale: undefined });

  require('.');

  expect(formsBy(Intl.PluralRules)).toEqual(formsBy(PluralRules));
});
