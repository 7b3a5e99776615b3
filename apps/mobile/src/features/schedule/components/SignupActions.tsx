import type { Instant } from '@office/core/common';
import type { ScheduleItem } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Choice, confirmed, ListRow } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { useTickItem } from '../hooks/items';
import { useGiveUpSeat, useSourceActivity } from '../hooks/sources';

interface SignupActionsProps {
  item: ScheduleItem;
  activityId: string;
  now: Instant;
}

/** What can be done with an item that a sign-up made. */
export function SignupActions({ item, activityId, now }: SignupActionsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { t: leaving } = useTranslation('activities', { keyPrefix: 'leaving.seated' });
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { data: activity } = useSourceActivity(activityId);
  const tick = useTickItem();
  const giveUpSeat = useGiveUpSeat();
  const hasBegun = activity !== undefined && activity.startAt <= now;

  async function cancel(): Promise<void> {
    const isSure = await confirmed({
      title: leaving('title'),
      message: leaving('message'),
      action: leaving('action'),
      cancelLabel: leaving('keep'),
      destructive: true,
    });
    if (isSure) giveUpSeat.mutate(activityId, { onSuccess: goBack });
  }

  return (
    <>
      {item.can.tick && (
        <Card>
          <Choice
            writes
            role="checkbox"
            label={t('states.done')}
            checked={item.done}
            onChange={(done) => tick.mutate({ id: item.id, done })}
          />
        </Card>
      )}
      <ListRow
        lead="ticket-outline"
        title={t('openActivity')}
        onPress={() => navigation.navigate('Activity', { id: activityId })}
      />
      {!hasBegun && (
        <Button
          writes
          kind="caution"
          label={leaving('action')}
          busy={giveUpSeat.isPending}
          onPress={cancel}
        />
      )}
    </>
  );
}
