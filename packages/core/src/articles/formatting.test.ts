import { expect, it } from 'vitest';

import { pictureIdIn } from '../pictures';
import {
  addPicture,
  continueList,
  removePicture,
  replaceWithLink,
  replaceWithPasted,
  toggleCode,
  toggleEmphasis,
  toggleLineStyle,
} from './formatting';

const ID = '0b8f7c1e-58a1-4d0c-9a55-3f1f6f0f2a11';
const TOOLS = {
  bold: (selection) => toggleEmphasis(selection, '**', 'text'),
  italic: (selection) => toggleEmphasis(selection, '*', 'text'),
  code: (selection) => toggleCode(selection, 'text'),
  heading: (selection) => toggleLineStyle(selection, 'heading'),
  numbers: (selection) => toggleLineStyle(selection, 'numbers'),
  link: (selection) => replaceWithLink(selection, 'https://a.test/b (c)', 'see [1]'),
  enter: (selection) => continueList(selection) ?? selection,
  pasteWords: (selection) => replaceWithPasted(selection, '**new**'),
  pasteHeading: (selection) => replaceWithPasted(selection, '# New'),
  picture: (selection) => addPicture(selection, ID, 'Plan'),
};

// « and » stand around the selection.
it.each([
  ['bold', 'a «big »deal', 'a **«big»** deal'],
  ['bold', 'a **«big»** deal', 'a «big» deal'],
  ['bold', '«»', '**«text»**'],
  ['bold', '«注意：»请关门', '**«注意»**：请关门'],
  ['bold', '请看«《手册》»。', '请看《**«手册》»**。'],
  ['bold', '«Note:» shut it', '**«Note:»** shut it'],
  ['bold', '«One\n\n- two»', '«**One**\n\n- **two**»'],
  ['bold', '«**One**\n\n- **two**»', '«One\n\n- two»'],
  ['italic', '**«big»**', '***«big»***'],
  ['italic', '***«big»***', '**«big»**'],
  ['pasteWords', 'an «old» one', 'an **new**«» one'],
  ['pasteHeading', 'One «»two', 'One\n\n# New\n\n«»two'],
  ['code', 'run «ls»', 'run `«ls»`'],
  ['code', 'Run:\n«ls\npwd»', 'Run:\n\n```\nls\npwd\n```\n\n«»'],
  ['heading', 'Intro\nPl«»ans\nMore', 'Intro\n## Plans«»\nMore'],
  ['heading', '# Pl«»ans', 'Plans«»'],
  ['heading', '«»\nMore', '## «»\nMore'],
  ['numbers', '«- one\n\ntwo\n»three', '«1. one\n\n2. two»\nthree'],
  ['link', 'Please «look».', 'Please [see \\[1\\]](https://a.test/b%20\\(c\\))«».'],
  ['enter', '- one\n«»', '- one\n- «»'],
  ['enter', '  9. ni\n«»ne', '  9. ni\n  10. «»ne'],
  ['enter', '- one\n- \n«»\nMore', '- one\n\n«»\nMore'],
  ['enter', '- \n«»one', '- \n- «»one'],
  ['enter', '```\n- one\n«»', '```\n- one\n«»'],
  ['enter', '-5 degrees\n«»', '-5 degrees\n«»'],
  ['picture', 'One\n«»Next', `One\n\n![Plan](picture:${ID})\n\n«»Next`],
  ['picture', 'O«ne» line\nNext', `One line\n\n![Plan](picture:${ID})\n\n«»Next`],
])('%s turns %j into %j', (tool, before, after) => {
  const { text, start, end } = TOOLS[tool]({
    text: before.replace(/[«»]/g, ''),
    start: before.indexOf('«'),
    end: before.indexOf('»') - 1,
  });

  expect(`${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`).toBe(after);
});

it('takes only an id for the address of an article’s own picture', () => {
  expect(pictureIdIn(`picture:${ID}`)).toBe(ID);
  expect(pictureIdIn('picture:../../me')).toBeUndefined();
  expect(pictureIdIn(`https://a.test/${ID}`)).toBeUndefined();
});

it('takes a picture out of a text', () => {
  expect(removePicture(`One\n\n![My plan](picture:${ID})\n\nTwo`, ID)).toBe('One\n\nTwo');
});
