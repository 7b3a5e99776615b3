import type { Wording } from '@office/core/common';
import { recognizer, speaker, type Language, type Say } from '@office/core/languages';
import { catalogue as de } from '@office/core/languages/de';
import { catalogue as zh } from '@office/core/languages/zh';

export const speakers: Record<Language, Say> = {
  en: speaker({}),
  de: speaker(de),
  zh: speaker(zh),
};

// Every catalogue has the same keys.
export const wordingOf: (message: string) => Wording = recognizer(de);
