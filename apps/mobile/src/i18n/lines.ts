import { i18n } from '.';

/** A few short facts on one line. Those that do not apply are left out. */
export function inOneLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function inAList(names: readonly string[]): string {
  return names.join(i18n.t('listSeparator'));
}

/** Alphabetical order, which for Chinese is by pinyin. */
export function compareNames(one: string, other: string): number {
  return one.localeCompare(other, i18n.language);
}
