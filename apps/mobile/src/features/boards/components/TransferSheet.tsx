import type { Board, Task, TransferPreview } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Loaded, nameOf, Sheet, showSuccess, Text } from '@/components';
import { inAList } from '@/i18n/lines';

import { useTransferPreview, useTransferTask } from '../hooks/tasks';
import { describePeople } from '../wording';

function Consequences({ task, preview }: { task: Task; preview: TransferPreview }): ReactElement {
  const { t } = useTranslation('boards');
  const { gainSight, loseSight, losesOwner, lostLabels } = preview;
  const labelNames = inAList(lostLabels.map(({ name }) => name));

  return (
    <>
      {losesOwner && task.assignee && (
        <Banner
          icon="person-remove-outline"
          message={t('transfer.losesOwner', { name: nameOf(task.assignee.member) })}
        />
      )}
      {gainSight.count > 0 && (
        <Banner
          tone="info"
          icon="eye-outline"
          message={t('transfer.gain', { names: describePeople(gainSight) })}
        />
      )}
      {loseSight.count > 0 && (
        <Banner
          tone="info"
          icon="eye-off-outline"
          message={t('transfer.lose', { names: describePeople(loseSight) })}
        />
      )}
      {gainSight.count + loseSight.count === 0 && <Text>{t('transfer.samePeople')}</Text>}
      {labelNames ? <Text>{t('transfer.lostLabels', { names: labelNames })}</Text> : null}
    </>
  );
}

interface TransferSheetProps {
  task: Task;
  target: Board;
  onClose: () => void;
}

/** Says what moving a task to another board would do, and then does it. */
export function TransferSheet({ task, target, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('boards');
  const { id: boardId, name } = target;
  const preview = useTransferPreview(task.id, boardId);
  const transfer = useTransferTask(task.id);

  function onSuccess(): void {
    onClose();
    showSuccess(t('move.done', { name }));
  }

  return (
    <Sheet
      title={t('transfer.question', { name })}
      onClose={onClose}
      footer={
        <Button
          writes
          label={t('transfer.action')}
          disabled={!preview.data}
          busy={transfer.isPending}
          onPress={() => transfer.mutate(boardId, { onSuccess })}
        />
      }
    >
      <Text>{t('transfer.hint')}</Text>
      <Loaded query={preview}>{(data) => <Consequences task={task} preview={data} />}</Loaded>
    </Sheet>
  );
}
