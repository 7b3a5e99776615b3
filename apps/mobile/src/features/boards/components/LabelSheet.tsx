import { LABEL_LIMIT, type BatchEdit, type BoardOutline, type Label } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Choice, Sheet, Text } from '@/components';

import { LabelDialog } from './LabelDialog';
import { LabelDot } from './marks';

interface LabelSheetProps {
  board: BoardOutline;
  /** The labels of each task that is being labelled. */
  tasks: { labels: Label[] }[];
  onChange: (edit: Pick<BatchEdit, 'addLabelIds' | 'removeLabelIds'>) => void;
  onClose: () => void;
}

/** It sends only what was ticked or unticked, so that a colleague's labels stay. */
export function LabelSheet({ board, tasks, onChange, onClose }: LabelSheetProps): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [creating, setCreating] = useState(false);
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const presentIds = board.labels.map(({ id }) => id);
  const unseenIds = presentIds.filter((id) => !seenIds.includes(id));
  if (unseenIds.length > 0) setSeenIds([...seenIds, ...unseenIds]);
  const tick = (id: string, isOn: boolean): void => setTicks((last) => ({ ...last, [id]: isOn }));

  function finish(): void {
    // One that has left the list was deleted meanwhile. One that was just made may not be in it yet.
    const ids = Object.keys(ticks).filter((id) => presentIds.includes(id) || !seenIds.includes(id));
    onClose();
    if (ids.length === 0) return;
    onChange({
      addLabelIds: ids.filter((id) => ticks[id]),
      removeLabelIds: ids.filter((id) => !ticks[id]),
    });
  }

  return (
    <Sheet
      title={t('labels.title')}
      onClose={finish}
      footer={<Button label={t('common:done')} onPress={finish} />}
    >
      {board.labels.length === 0 && <Text color="muted">{t('labels.hint')}</Text>}
      <View>
        {board.labels.map(({ id, name, color }) => {
          const count = tasks.filter(({ labels }) => labels.some((has) => has.id === id)).length;
          const isMixed = count > 0 && count < tasks.length && !(id in ticks);
          return (
            <Choice
              key={id}
              writes
              role="checkbox"
              lead={<LabelDot color={color} />}
              label={name}
              detail={isMixed ? t('labels.onSome', { some: count, all: tasks.length }) : undefined}
              checked={ticks[id] ?? count === tasks.length}
              onChange={(isOn) => tick(id, isOn)}
            />
          );
        })}
        {board.labels.length < LABEL_LIMIT && (
          <Button
            compact
            writes
            kind="quiet"
            icon="add"
            label={t('labels.new')}
            onPress={() => setCreating(true)}
          />
        )}
      </View>
      {creating && (
        <LabelDialog
          board={board}
          onSaved={({ id }) => tick(id, true)}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}
