import { LABEL_LIMIT, type BoardDetail, type Label } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmed, IconButton, ListRow, Section, Text } from '@/components';

import { useDeleteLabel } from '../hooks/labels';
import { LabelDialog } from './LabelDialog';
import { LabelDot } from './marks';

function LabelSetting({ board, label }: { board: BoardDetail; label: Label }): ReactElement {
  const { t } = useTranslation('boards');
  const [editing, setEditing] = useState(false);
  const deleteLabel = useDeleteLabel(label);
  const { id, name, color } = label;

  async function remove(): Promise<void> {
    const count = board.tasks.filter(({ labelIds }) => labelIds.includes(id)).length;
    const isSure = await confirmed({
      title: t('deleteQuestion', { name }),
      message: t('labels.deleteHint', { count }),
      action: t('deleteForGood'),
      destructive: true,
    });
    if (isSure) deleteLabel.mutate();
  }

  return (
    <ListRow title={name} lead={<LabelDot color={color} />}>
      <IconButton
        writes
        icon="pencil"
        label={t('labels.editNamed', { name })}
        onPress={() => setEditing(true)}
      />
      <IconButton
        writes
        icon="trash-outline"
        label={t('labels.delete', { name })}
        onPress={remove}
      />
      {editing && <LabelDialog board={board} stored={label} onClose={() => setEditing(false)} />}
    </ListRow>
  );
}

export function LabelSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const [adding, setAdding] = useState(false);
  const add = { label: t('labels.add'), onPress: () => setAdding(true) };
  const hasRoom = board.labels.length < LABEL_LIMIT;
  return (
    <Section
      title={t('labels.title')}
      action={hasRoom && <Button {...add} compact writes kind="quiet" icon="add" />}
    >
      {board.labels.length === 0 && <Text color="muted">{t('labels.hint')}</Text>}
      {board.labels.map((label) => (
        <LabelSetting key={label.id} board={board} label={label} />
      ))}
      {adding && <LabelDialog board={board} onClose={() => setAdding(false)} />}
    </Section>
  );
}
