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

/** Schemas and the server speak English. A translation keys `messages` by their sentences. */
export function translateMessage(message: string): string {
  const translation: unknown = i18n.getResource(i18n.language, 'messages', message, {
    keySeparator: false,
  });
  return typeof translation === 'string' ? translation : message;
}
