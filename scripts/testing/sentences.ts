import { NEED_HEADLINES, NOTICE_HEADLINES } from '@office/core/inbox';
import { STARTING_NAMES } from '@office/core/languages';
import { FORMER_MEMBER } from '@office/core/organization';

import { filesIn, flawsOf, GAP, placeholdersIn, receiverOf, textOf, withGaps } from './source';

const SENTENCE = new RegExp(`^[A-Z“${GAP}].* .*[.?]( ${GAP})?$`, 's');
/** What these are given is read by programmers. */
const UNSHOWN = ['Error', 'describe', 'description', 'summary'];

const texts = filesIn('packages/core/src', 'apps/server/src/features', 'apps/server/src/http')
  .flatMap(({ nodes }) => nodes.filter(textOf))
  .map((node) => ({ text: textOf(node), receiver: receiverOf(node) }));

const isShown = ({ text, receiver }) =>
  ['say', 'where'].includes(receiver) || (SENTENCE.test(text) && !UNSHOWN.includes(receiver));

const written = new Set(texts.map(({ text }) => text));
const shown = new Set([
  ...texts.filter(isShown).map(({ text }) => text),
  ...Object.values(NOTICE_HEADLINES),
  ...Object.values(NEED_HEADLINES),
  ...STARTING_NAMES,
  FORMER_MEMBER,
]);

/** Holds a catalogue to the sentences that the rules and the server say. */
export function faultsInCatalogue(catalogue) {
  const keys = Object.keys(catalogue);
  const translated = new Set([...keys, ...keys.map(withGaps)]);
  return [
    ...[...shown].filter((text) => !translated.has(text)).map((text) => `${text}: is missing`),
    ...keys.flatMap((key) => {
      const names = placeholdersIn(key);
      const needed = names.filter((name) => !name.startsWith('_'));
      const isUsed = written.has(key) || written.has(withGaps(key));
      return [...(isUsed ? [] : ['is unused']), ...flawsOf(catalogue[key], needed, needed)].map(
        (fault) => `${key}: ${fault}`,
      );
    }),
  ];
}
