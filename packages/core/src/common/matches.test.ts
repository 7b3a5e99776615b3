import fc from 'fast-check';
import { expect, it } from 'vitest';

import { differingParts, excerptOf, markMatches, passageOf } from './matches';
import { fold } from './search';

const bracketed = (text, query) =>
  markMatches(text, query)
    .map((piece) => (piece.marked ? `[${piece.text}]` : piece.text))
    .join('');

it.each([
  ['Übergabe der Schlüssel', 'uber SCHLUSS', '[Über]gabe der [Schlüss]el'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['Cafe\u0301 au lait', 'café', '[Cafe\u0301] au lait'],
  ['下周年会安排', '年会', '下周[年会]安排'],
  ['🎉party🎉', 'party', '🎉[party]🎉'],
  ['banana', 'ana', 'b[anana]'],
  ['Nothing', ' ', 'Nothing'],
])('marks %s for “%s”', (text, query, expected) => {
  expect(bracketed(text, query)).toBe(expected);
});

it('cuts an excerpt between words, or between characters where there are none', () => {
  expect(excerptOf('Plans\nShort.\nAnd sweet.')).toBe('Plans · Short. And sweet.');
  expect(excerptOf('seventeen '.repeat(30))).toMatch(/^(seventeen ){17}seventeen…$/);
  expect(excerptOf(`a${'🎉'.repeat(200)}`)).toBe(`a${'🎉'.repeat(89)}…`);
});

it('takes the passage from the line with the most words of the search', () => {
  const text = 'The budget is due.\nThe travel budget is cut.\nThanks.';

  expect(passageOf(text, 'budget travel')).toBe('The travel budget is cut. Thanks.');
  expect(passageOf(text, 'minutes')).toBe(excerptOf(text));
});

it('shows and marks any word of any text, and breaks no character', () => {
  const filler = fc.string({ unit: fc.constantFrom(...'aÉß…年한🎉 \n', 'e\u0301'), size: 'large' });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const passage = passageOf(`${before}Zürich${after}`, 'zurich');
      const pieces = markMatches(passage, 'zurich');

      expect(passage).not.toMatch(/\p{Surrogate}/u);
      expect(pieces.map(({ text }) => text).join('')).toBe(passage);
      expect(pieces.filter(({ marked }) => marked).map(({ text }) => fold(text))).toEqual([
        'zurich',
      ]);
    }),
    { seed: 7 },
  );
});

it('shows two long texts only where they differ, and short ones whole', () => {
  const [before, after] = ['a'.repeat(500), 'z'.repeat(500)];

  expect(differingParts(`${before} May ${after}`, `${before} June ${after}`)).toEqual({
    mine: `…${before.slice(-29)} May ${after.slice(-29)}…`,
    theirs: `…${before.slice(-29)} June ${after.slice(-29)}…`,
  });
  expect(differingParts('In May.', 'In June.')).toEqual({ mine: 'In May.', theirs: 'In June.' });
});

it('shows and marks a word that was found by its other spelling', () => {
  const passage = passageOf('Agenda\nAsk Jan Müller first', 'mueller');
  expect(markMatches(passage, 'mueller')).toEqual([
    { text: 'Ask Jan ', marked: false },
    { text: 'Müller', marked: true },
    { text: ' first', marked: false },
  ]);
});
