import type { Wording } from '../common';

/** What the rules and the server say, in one language. Each key is the English sentence. */
export type Catalogue = Record<string, string>;

export type Say = (key: string, values?: Record<string, string | number>) => string;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

/** Speaks a catalogue's language, and English where that has nothing. */
export function speaker(catalogue: Catalogue): Say {
  const translations = new Map(Object.entries(catalogue));
  return (key, values = {}) =>
    (translations.get(key) ?? key).replace(PLACEHOLDER, (whole, name: string) =>
      String(values[name] ?? whole),
    );
}

function patternOf(key: string): RegExp {
  const escaped = key.replace(/[$()*+.?[\\\]^|]/g, '\\$&');
  return new RegExp(`^${escaped.replace(PLACEHOLDER, '(?<$1>.*?)')}$`, 's');
}

const wordsOf = (key: string): string => key.replace(PLACEHOLDER, '');

/**
 * Finds the key and the values that an English message was made of. A schema or a form can carry
 * only a string, so messages travel as English and are taken apart where they are shown.
 */
export function recognizer(catalogue: Catalogue): (message: string) => Wording {
  const patterns = Object.keys(catalogue)
    .filter((key) => key.includes('{{') && /\w/.test(wordsOf(key)))
    // "At most {{max}} days." is tried before "At most {{max}}.", which would fit as well.
    .sort((one, other) => wordsOf(other).length - wordsOf(one).length)
    .map((key) => ({ key, pattern: patternOf(key) }));

  return (message) => {
    const found =
      message in catalogue ? null : patterns.find(({ pattern }) => pattern.test(message));
    return { key: found?.key ?? message, values: { ...found?.pattern.exec(message)?.groups } };
  };
}
