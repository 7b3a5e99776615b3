import {
  needsOwner,
  urgencyOf,
  type BoardColumn,
  type BoardKind,
  type Label,
  type ShownCard,
} from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarRow, Fact, Pill, Text, type IconName } from '@/components';
import { FileCount } from '@/features/files';
import { i18n, translateName } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { labelColors, radius, space, type Tone } from '@/theme';

// A card has five of these marks, and `useTranslation` is slow to mount.
const t = i18n.getFixedT(null, 'boards');

const KIND_ICONS = {
  project: 'flag-outline',
  team: 'people-outline',
  personal: 'lock-closed-outline',
} as const;

export function lookOf({ isDone, position }: BoardColumn): { tone: Tone; icon: IconName } {
  if (isDone) return { tone: 'done', icon: 'checkmark-circle' };
  return position === 0
    ? { tone: 'toDo', icon: 'ellipse-outline' }
    : { tone: 'inProgress', icon: 'contrast' };
}

export function ColumnPill({ column }: { column: BoardColumn }): ReactElement {
  return <Pill label={translateName(column.name)} {...lookOf(column)} />;
}

export function KindPill({ kind }: { kind: BoardKind }): ReactElement {
  return (
    <Pill
      label={t(`kinds.${kind}`)}
      icon={KIND_ICONS[kind]}
      tone={kind === 'personal' ? 'neutral' : 'info'}
    />
  );
}

interface DueMarkProps {
  task: Pick<ShownCard, 'dueDate' | 'done'>;
  today: PlainDate;
}

export function DueMark({ task, today }: DueMarkProps): ReactElement | null {
  if (task.dueDate === null) return null;
  const date = formatDate(task.dueDate);
  switch (urgencyOf(task, today)) {
    case 'overdue':
      return <Pill tone="overdue" icon="alert-circle" label={t('due.overdueOn', { date })} />;
    case 'near':
      return (
        <Pill
          tone="toDo"
          icon="time"
          label={t(task.dueDate === today ? 'due.todayOn' : 'due.soonOn', { date })}
        />
      );
    case 'none':
      return <Fact icon="calendar-outline" text={date} />;
  }
}

export function ProgressMark({ card: { done, progress } }: { card: ShownCard }): ReactElement {
  return (
    <Fact
      icon={done ? 'checkmark-circle' : 'speedometer-outline'}
      color={done ? 'doneText' : 'muted'}
      text={i18n.t('percent', { percent: progress })}
    />
  );
}

export function OwnerMark({ card }: { card: ShownCard }): ReactElement | null {
  return card.assignee && !needsOwner(card) ? <AvatarRow people={[card.assignee.member]} /> : null;
}

export function NeedsOwnerMark({ card }: { card: ShownCard }): ReactElement | null {
  if (!needsOwner(card)) return null;
  return <Pill tone="overdue" icon="person-remove" label={t('task.needsOwner')} />;
}

interface CountMarksProps {
  card: Pick<ShownCard, 'stepCount' | 'doneStepCount' | 'commentCount' | 'fileCount'>;
}

export function CountMarks({ card }: CountMarksProps): ReactElement {
  const { stepCount: count, doneStepCount: doneCount, commentCount } = card;
  return (
    <>
      {count > 0 && (
        <View role="img" aria-label={t('checklist.onCard', { doneCount, count })}>
          <Fact
            icon="checkbox-outline"
            color={doneCount === count ? 'doneText' : 'muted'}
            text={`${doneCount}/${count}`}
          />
        </View>
      )}
      {commentCount > 0 && (
        <View role="img" aria-label={t('task.comments', { count: commentCount })}>
          <Fact icon="chatbubble-outline" text={String(commentCount)} />
        </View>
      )}
      <FileCount count={card.fileCount} />
    </>
  );
}

export function LabelPills({ labels }: { labels: Label[] }): ReactElement[] {
  return labels.map(({ id, name, color }) => (
    <View key={id} style={[styles.label, { backgroundColor: labelColors[color] }]}>
      <Text variant="metaStrong" color="onAccent">
        {name}
      </Text>
    </View>
  ));
}

export function LabelDot({ color }: Pick<Label, 'color'>): ReactElement {
  return <View style={[styles.dot, { backgroundColor: labelColors[color] }]} />;
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', paddingHorizontal: 6, borderRadius: space.tiny },
  dot: { width: 18, height: 18, borderRadius: radius.round },
});
