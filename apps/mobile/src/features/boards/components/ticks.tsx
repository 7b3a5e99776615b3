import type { BatchResult } from '@office/core/boards';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { Icon, Tappable } from '@/components';
import { radius, size } from '@/theme';

import { useEditTasks, useUndoTasks } from '../hooks/batch';
import type { Selection } from '../hooks/selection';

interface DoneTickProps {
  task: { id: string; boardId: string; title: string; done: boolean };
}

function Tick({ task: { id, boardId, title, done } }: DoneTickProps): ReactElement {
  const { t } = useTranslation('boards');
  const { mutateAsync: edit } = useEditTasks(boardId);
  const { mutateAsync: undo } = useUndoTasks(boardId);
  const lastTap = useRef<Promise<BatchResult | undefined>>(undefined);
  const [wanted, setWanted] = useState<boolean>();
  const checked = wanted ?? done;

  /** A tap that follows an unfinished one undoes it. Reopening would cost the task its place. */
  async function send(before: BatchResult | undefined): Promise<BatchResult | undefined> {
    if (!before?.changeId) return edit({ taskIds: [id], done: !checked });
    await undo({ ...before, changeId: before.changeId });
    return undefined;
  }

  async function toggle(): Promise<void> {
    setWanted(!checked);
    const tap = Promise.resolve(lastTap.current)
      .then(send)
      .catch(() => undefined);
    lastTap.current = tap;
    await tap;
    // Waits for the list's own refetch, or the tick would flicker back until that arrives.
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    if (lastTap.current !== tap) return;
    lastTap.current = undefined;
    setWanted(undefined);
  }

  return (
    <Tappable
      writes
      role="checkbox"
      aria-checked={checked}
      aria-label={t('task.tick', { title })}
      onPress={toggle}
      style={styles.target}
    >
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        color={checked ? 'done' : 'muted'}
        size={24}
      />
    </Tappable>
  );
}

/** Finishes or reopens a task in one tap. Lists reuse their rows, so each task gets its own state. */
export function DoneTick({ task }: DoneTickProps): ReactElement {
  return <Tick key={task.id} task={task} />;
}

export function SelectionMark({ selected }: { selected: boolean }): ReactElement {
  return (
    <Icon name={selected ? 'checkbox' : 'square-outline'} color={selected ? 'accent' : 'muted'} />
  );
}

interface SelectAllProps {
  name: string;
  cards: { id: string }[];
  selection: Selection;
}

export function SelectAll({ name, cards, selection }: SelectAllProps): ReactElement | null {
  const { t } = useTranslation('boards');
  const ids = cards.map(({ id }) => id);
  const checked = ids.every((id) => selection.ids.has(id));
  if (ids.length === 0) return null;
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={t('batch.selectAll', { name })}
      onPress={() => selection.select(ids, !checked)}
      style={styles.target}
    >
      <SelectionMark selected={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
});
