import { expect, it } from 'vitest';

import { text } from '../common';
import { catalogue } from './de';
import { recognizer, speaker } from './translator';

const say = speaker(catalogue);
const recognize = recognizer(catalogue);

it('translates what a schema says, with its values', () => {
  const { key, values } = recognize(text(1, 3).safeParse('four').error.issues[0].message);

  expect(say(key, values)).toBe('Verwenden Sie höchstens 3 Zeichen.');
});

it('tells every sentence from every other', () => {
  const inEnglish = speaker({});
  for (const key of Object.keys(catalogue).filter((each) => each.endsWith('.'))) {
    const names = [...key.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
    const values = Object.fromEntries(names.map((name, index) => [name, `${index + 12}`]));

    expect(recognize(inEnglish(key, values))).toEqual({ key, values });
  }
});

it.each(['$& {{max}}', 'a”. b\n“c', '(.*)', 'Done'])(
  'keeps the name %j as it was typed',
  (name) => {
    const { key, values } = recognize(`This board already has a label called “${name}”.`);

    expect(say(key, values)).toBe(`Dieses Board hat bereits ein Label „${name}“.`);
  },
);

it.each(['Nobody has translated this.', 'Too big: 7', 'constructor'])(
  'leaves %j as it is',
  (message) => {
    const { key, values } = recognize(message);

    expect(say(key, values)).toBe(message);
  },
);
