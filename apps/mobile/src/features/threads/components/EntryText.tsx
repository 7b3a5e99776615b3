import { singleSpaced } from '@office/core/common';
import type { Person } from '@office/core/organization';
import { partsOf, replaceMentions, type Quote } from '@office/core/threads';
import { useLinkProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkedText, nameOf, Text } from '@/components';
import { withShortLinks } from '@/features/links';
import type { Routes } from '@/navigation/routes';

type Said = Pick<Quote, 'text' | 'mentions'>;

function mentionLabel(person: Person | undefined): string {
  return `@${person ? nameOf(person) : ''}`;
}

/** An entry's text, with names in place of the ids that it mentions. */
export function wordsOf({ text, mentions }: Said): string {
  return replaceMentions(text, (memberId) =>
    mentionLabel(mentions.find(({ id }) => id === memberId)),
  );
}

/** On one line, for a quote or a preview. */
export function previewOf(said: Said): string {
  return withShortLinks(singleSpaced(wordsOf(said)));
}

function MentionLink({ person }: { person: Person }): ReactElement {
  const link = useLinkProps<Routes>({ screen: 'Member', params: { id: person.id } });
  return (
    <Text {...link} variant="bodyStrong" color="accentText">
      {mentionLabel(person)}
    </Text>
  );
}

export function EntryText({ text, mentions }: Said): ReactElement {
  return (
    <Text selectable>
      {partsOf(text).map((part, index) => {
        if ('words' in part) return <LinkedText key={index}>{part.words}</LinkedText>;
        const person = mentions.find(({ id }) => id === part.memberId);
        return person?.status === 'active' ? (
          <MentionLink key={index} person={person} />
        ) : (
          mentionLabel(person)
        );
      })}
    </Text>
  );
}
