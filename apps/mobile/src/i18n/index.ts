import {
  recognizer,
  speaker,
  STARTING_NAMES,
  translateFormerMembers,
  type Catalogue,
  type Say,
} from '@office/core/languages';
import { createInstance, type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const i18n = createInstance();

export function startI18n(resources: Resource): void {
  void i18n.use(initReactI18next).init({
    lng: 'en',
    resources,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}

let speak = speaker({});
let recognize = recognizer({});

export function setCatalogue(catalogue: Catalogue): void {
  speak = speaker(catalogue);
  recognize = recognizer(catalogue);
}

/** For the sentences that the app shares with e-mail, such as notices. */
export const say: Say = (key, values) => speak(key, values);

/** A placeholder named `…Phrase` holds more English, and a limit may have English commas. */
function translateValue(name: string, value: string): string {
  if (name.endsWith('Phrase')) return translateMessage(value);
  const isGrouped = name === 'max' && /^\d+(,\d{3})+$/.test(value);
  return isGrouped ? Number(value.replaceAll(',', '')).toLocaleString(i18n.language) : value;
}

/** Schemas and the server speak English. */
export function translateMessage(message: string): string {
  const { key, values } = recognize(message);
  const shown = Object.entries(values).map(([name, value]) => [name, translateValue(name, value)]);
  return say(key, Object.fromEntries(shown) as typeof values);
}

/** A role's or a column's name. One that it started with is translated, until it is renamed. */
export function translateName(name: string): string {
  return STARTING_NAMES.includes(name) ? say(name) : name;
}

/** For a member's name, or a title that may be made of names, as a conversation's is. */
export function translateTitle(title: string): string {
  return translateFormerMembers(title, say);
}
