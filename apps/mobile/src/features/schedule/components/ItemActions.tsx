import type { PlainDate } from '@office/core/common';
import { Extent, isMeeting, takesAll, type ScheduleItemDetail } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ask, IconButton } from '@/components';
import { copyLinkAction, useMakeTask } from '@/features/links';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { useDeleteItem } from '../hooks/items';

interface ItemActionsProps {
  item: ScheduleItemDetail;
  /** The occurrence in view, if the item repeats. */
  occurrence?: PlainDate;
}

interface ExtentAnswer {
  label: string;
  value: { extent?: Extent };
}

export function ItemActions({ item, occurrence }: ItemActionsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const deleteItem = useDeleteItem();
  const makeTask = useMakeTask();
  const { id, title } = item;
  const subject = { kind: 'scheduleItem', id } as const;

  function extentsFrom(date: PlainDate): ExtentAnswer[] {
    const parts = Extent.options
      .filter((extent) => !takesAll(item, date, extent))
      .map((extent) => ({ label: t(`extents.${extent}`), value: { extent } }));
    return [...parts, { label: t('extents.series'), value: {} }];
  }

  async function edit(): Promise<void> {
    const chosen = occurrence
      ? await ask({ title: t('editing.title', { title }), answers: extentsFrom(occurrence) })
      : {};
    if (chosen) navigation.navigate('EditScheduleItem', { id, occurrence, ...chosen });
  }

  async function remove(): Promise<void> {
    const chosen = await ask<ExtentAnswer['value']>({
      title: t('deleting.title', { title }),
      message: isMeeting(item) ? t('deleting.told') : undefined,
      destructive: true,
      answers: occurrence ? extentsFrom(occurrence) : [{ label: t('deleting.action'), value: {} }],
    });
    if (!chosen) return;
    const part = chosen.extent && { occurrence, ...chosen };
    deleteItem.mutate({ id, ...part }, { onSuccess: goBack });
  }

  return (
    <>
      {item.can.edit && <IconButton icon="pencil" label={t('editItem')} onPress={edit} />}
      {!item.sourceActivityId && (
        <IconButton
          icon="copy-outline"
          label={t('duplicateItem')}
          onPress={() => navigation.navigate('DuplicateScheduleItem', { id, occurrence })}
        />
      )}
      {item.can.edit && (
        <IconButton icon="trash-outline" label={t('deleteItem')} writes onPress={remove} />
      )}
      <ActionMenu
        label={t('menu')}
        actions={[
          copyLinkAction(subject),
          isMeeting(item) && makeTask.actionFor({ origin: subject, text: title }),
        ]}
      />
      {makeTask.dialog}
    </>
  );
}
