import type { PlainDate } from '../common';
import type { Answer, ReminderMinutes } from './item';

/** One member's part in an item. */
export interface Share {
  memberId: string;
  /** False for someone who is invited only with their department, or with everyone. */
  named: boolean;
  answer: Answer | null;
  /** In a date edited alone: what they answered to that date, and not to its series. */
  ownAnswer: Answer | null;
  /** What they had answered when the item moved. It counts again if the item moves back. */
  formerAnswer: { timing: string; answer: Answer } | null;
  skippedDates: PlainDate[];
  /** Until they choose a reminder, or none, the item's applies. */
  hasOwnReminder: boolean;
  reminderMinutes: ReminderMinutes | null;
  /** For someone who was taken off the item: its title at that moment, which their notice shows. */
  lastTitle: string | null;
}

export function newShare(memberId: string, named: boolean): Share {
  return {
    memberId,
    named,
    answer: null,
    ownAnswer: null,
    formerAnswer: null,
    skippedDates: [],
    hasOwnReminder: false,
    reminderMinutes: null,
    lastTitle: null,
  };
}

/** What a share in a series amounts to in one of its dates. */
export function inheritedShare(inSeries: Share): Share {
  return { ...inSeries, ownAnswer: null, formerAnswer: null, skippedDates: [], lastTitle: null };
}

export function namedIds(shares: Share[]): string[] {
  return shares
    .filter(({ named }) => named)
    .map(({ memberId }) => memberId)
    .sort();
}

/** Those who stay keep their answers, and so does anyone who may still be in an invited group. */
export function withNamed(shares: Share[], memberIds: string[], invitesGroups: boolean): Share[] {
  const newcomers = new Set(memberIds);
  const kept = shares.flatMap((share) => {
    const named = newcomers.delete(share.memberId);
    return named || invitesGroups || !share.named ? { ...share, named } : [];
  });
  return [...kept, ...[...newcomers].map((memberId) => newShare(memberId, true))];
}

/** Sets an answer aside as its item moves between two timings, and brings back one that fits. */
export function askedAgain(
  share: Share,
  field: 'answer' | 'ownAnswer',
  { from, to }: Record<'from' | 'to', string>,
): Share {
  if (from === to) return share;
  const { formerAnswer, [field]: answer } = share;
  return {
    ...share,
    [field]: formerAnswer?.timing === to ? formerAnswer.answer : null,
    formerAnswer: answer ? { timing: from, answer } : formerAnswer,
  };
}

export function withSkip(share: Share, date: PlainDate, skipped: boolean): Share {
  const others = share.skippedDates.filter((other) => other !== date);
  return { ...share, skippedDates: skipped ? [...others, date].sort() : others };
}
