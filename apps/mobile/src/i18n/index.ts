import {
  recognizer,
  speaker,
  STARTING_NAMES,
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

/** Schemas and the server speak English. */
export function translateMessage(message: string): string {
  const { key, values } = recognize(message);
  return say(key, values);
}

/** A role's or a column's name. One that it started with is translated, until it is renamed. */
export function translateName(name: string): string {
  return STARTING_NAMES.includes(name) ? say(name) : name;
}
