import type { BatchEdit, Board, GroupHeading, TaskChange, TaskEvent } from '@office/core/boards';
import type { Person, SomePeople } from '@office/core/organization';

import { nameOf } from '@/components';
import { i18n, translateName } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { inAList } from '@/i18n/lines';

export function describeTally({ doneCount, taskCount }: Board): string {
  return i18n.t('boards:board.tally', { doneCount, count: taskCount });
}

export function describePeople({ count, first }: SomePeople): string {
  const names = inAList(first.map(nameOf));
  return i18n.t('boards:transfer.people', { names, count: count - first.length });
}

export function groupName(heading: GroupHeading): string {
  switch (heading.by) {
    case 'column':
      return translateName(heading.column.name);
    case 'owner':
      return heading.owner ? nameOf(heading.owner) : i18n.t('boards:task.noOwner');
    case 'label':
      return heading.label?.name ?? i18n.t('boards:labels.none');
    case 'due':
      return i18n.t(`boards:due.${heading.due}`);
  }
}

export function describeBatch(edit: BatchEdit, count: number): string {
  const t = i18n.getFixedT(null, 'boards', 'batch.made');
  if (edit.archived) return t('archived', { count });
  if (edit.done !== undefined) return t(edit.done ? 'done' : 'reopened', { count });
  return t(edit.columnId ? 'moved' : 'changed', { count });
}

function describeValue(change: TaskChange, value: string | null, person: Person | null): string {
  if (value === null) return '';
  if (person) return nameOf(person);
  if (change === 'column') return translateName(value);
  if (change === 'dueDate') return formatDate(value);
  return change === 'position' ? String(Number(value) + 1) : value;
}

export function describeTaskEvent({
  actor,
  change,
  from,
  to,
  fromPerson,
  toPerson,
}: TaskEvent): string {
  const values = {
    who: nameOf(actor),
    from: describeValue(change, from, fromPerson),
    to: describeValue(change, to, toPerson),
  };
  if (
    change !== 'description' &&
    change !== 'assigneeId' &&
    change !== 'dueDate' &&
    change !== 'repeat'
  ) {
    return i18n.t(`boards:changes.${change}`, values);
  }
  const manner = from === null ? 'set' : to === null ? 'cleared' : 'changed';
  return i18n.t(`boards:changes.${change}.${manner}`, values);
}
