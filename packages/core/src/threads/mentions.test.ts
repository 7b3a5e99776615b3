import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  completeMention,
  entryLength,
  mentionOf,
  mentionsIn,
  nameAtCaret,
  toStored,
  toTyped,
  withLabel,
} from './mentions';

const member = (digit: number, displayName: string) => ({
  id: `0000000${digit}-0000-4000-8000-000000000000`,
  displayName,
});
const ada = member(1, 'Ada');
const adaLove = member(2, 'Ada Love');
const otherAda = member(3, 'Ada');
const wei = member(4, '张伟');
const odd = member(5, 'R. (Bob) $& @ops');
const labels = [ada, adaLove, otherAda, wei, odd].reduce(
  (all, { id, displayName }) => withLabel(all, id, displayName),
  [],
);

describe('a typed text', () => {
  it.each([
    ['@Ada, and @Ada Love', [ada, adaLove]],
    ['@Ada (2) is not @Ada', [otherAda, ada]],
    ['请@张伟看看', [wei]],
    ['cc @R. (Bob) $& @ops.', [odd]],
    ['@Adam, or write to me@Ada', []],
  ])('%s is stored with ids in place of names', (typed, mentioned) => {
    expect(mentionsIn(toStored(typed, labels))).toEqual(mentioned.map(({ id }) => id));
  });

  it('reads in the box exactly as it was typed', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(' ', '@', '<', '>', ...labels.map(({ label }) => label)),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const typed = pieces.join('');
        expect(toTyped({ text: toStored(typed, labels), labels })).toBe(typed);
      }),
      { seed: 1 },
    );
  });

  it('counts a mention and an emoji as one character each', () => {
    expect(entryLength(`🎉 ${mentionOf(ada.id)}`)).toBe(3);
  });
});

describe('the name at the caret', () => {
  it.each([
    ['@', ''],
    ['Hello @gi', 'gi'],
    ['@Gia Gu', 'Gia Gu'],
    ['你好@李', '李'],
    ['@Ada thanks', null],
    ['@home all day', null],
    ['gia@acme', null],
    ['meet @ noon', null],
  ])('in "%s" is %o', (typed, name) => {
    expect(nameAtCaret({ text: toStored(typed, labels), labels }, typed.length)).toBe(name);
  });

  it('is completed in the middle of a text, with the caret after it', () => {
    const { writing, caret } = completeMention(
      { text: 'Ask @lo about it', labels: [] },
      7,
      adaLove,
    );

    expect(writing.text).toBe(`Ask ${mentionOf(adaLove.id)} about it`);
    expect(toTyped(writing).slice(0, caret)).toBe('Ask @Ada Love ');
  });
});
