import {
  CHECKLIST_LIMIT,
  LABEL_LIMIT,
  LABEL_NAME_LIMIT,
  STEP_TEXT_LIMIT,
  TASK_LABEL_LIMIT,
  taskThread,
  type NewLabel,
} from '@office/core/boards';
import { fold, tidy, type Instant } from '@office/core/common';
import type { Say } from '@office/core/languages';
import { replaceMentions } from '@office/core/threads';

import { digest } from '../../../secrets';
import type { ImportedCard } from '../../boards';
import { cut, oneLine, paragraphs, storable, titleAndDescription, type Remark } from '../texts';
import type { SourceCard } from './source';

/** Its people are still names: only the database knows who they are. */
export type FittedCard = Omit<ImportedCard, 'memberIds' | 'column'> & Pick<SourceCard, 'people'>;

/** As much as a comment holds, up to a space if there is one. */
const COMMENT_PIECE = new RegExp(`.{1,${taskThread.limit}}(?=\\s|$)|.{${taskThread.limit}}`, 'gsu');

export function labelKey(name: string): string {
  return fold(cut(name, LABEL_NAME_LIMIT));
}

function labelsOf(card: SourceCard, known: Map<string, NewLabel>, remark: Remark): string[] {
  const keys = [...new Set(card.labels.map(labelKey))];
  const kept = keys.flatMap((key) => known.get(key)?.name ?? []).slice(0, TASK_LABEL_LIMIT);
  if (kept.length < keys.length) {
    remark(`It loses labels: a task has at most ${TASK_LABEL_LIMIT}, and a board ${LABEL_LIMIT}.`);
  }
  return kept;
}

/** A long comment becomes several. Text that looks like a mention must not become one. */
function commentsOf({ comments }: SourceCard, now: Instant): FittedCard['comments'] {
  return comments
    .toSorted((one, other) => one.createdAt.localeCompare(other.createdAt))
    .flatMap(({ author, text, createdAt }) => {
      const whole = replaceMentions(storable(author ? `${author}: ${text}` : text), (id) => id);
      const pieces = (whole.match(COMMENT_PIECE) ?? []).map(tidy).filter(Boolean);
      return pieces.map((piece) => ({ text: piece, createdAt: noLaterThan(now, createdAt) }));
    });
}

function noLaterThan(now: Instant, instant?: Instant | null): Instant {
  return instant && instant < now ? instant : now;
}

/** Brings a card within a task's limits. What its checklist can't hold goes into its description. */
export function fitCard(
  card: SourceCard,
  labels: Map<string, NewLabel>,
  now: Instant,
  remark: Remark,
  say: Say,
): FittedCard {
  const given = card.steps
    .map(({ text, done }) => ({ text: oneLine(text), done }))
    .filter(({ text }) => text);
  const steps = given
    .slice(0, CHECKLIST_LIMIT)
    .map(({ text, done }) => ({ text: cut(text, STEP_TEXT_LIMIT), done }));
  const overflow = given
    .filter(({ text }, index) => text !== steps[index]?.text)
    .map(({ text, done }) => `- ${done ? '✓ ' : ''}${text}`);
  if (overflow.length > 0) {
    remark('Steps that are too long or too many for a checklist are kept in the description.');
  }
  const description = paragraphs(card.description, overflow.join('\n'));

  return {
    key: digest(card.id),
    ...titleAndDescription({ title: card.title, description }, remark, say),
    labels: labelsOf(card, labels, remark),
    people: card.people,
    dueDate: card.dueDate,
    progress: card.progress,
    steps,
    comments: commentsOf(card, now),
    isArchived: card.isArchived || card.list.isArchived,
    changedAt: noLaterThan(now, card.changedAt),
  };
}
