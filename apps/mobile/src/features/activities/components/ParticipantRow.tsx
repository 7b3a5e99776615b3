import { isOver, type ActivityDetail, type Signup } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmed, IconButton, nameOf, PersonRow } from '@/components';
import { inOneLine } from '@/i18n/lines';

import { useProfileOpener } from '@/navigation/useProfileOpener';
import type { Timed } from '../hooks/clock';
import { useRemoveParticipant } from '../hooks/participants';
import { describeAnswers } from '../wording';

export function ParticipantRow({
  activity,
  now,
  signup,
}: Timed<ActivityDetail> & { signup: Signup }): ReactElement {
  const { t } = useTranslation('activities');
  const openerOf = useProfileOpener();
  const removeParticipant = useRemoveParticipant(activity.id);
  const { id, member, departmentName, waitingPlace: place, tasksDone: done } = signup;
  const total = activity.templates.length;
  const name = nameOf(member);
  const progress = place
    ? t('standing.waiting', { place })
    : total > 0 && t('participants.tasksDone', { done, count: total });

  const { questions, can } = activity;
  const lines = [
    inOneLine(departmentName, progress, signup.checkedIn && t('checkIn.done')),
    can.review && questions.length > 0 && describeAnswers(questions, signup.answers),
  ];

  async function remove(): Promise<void> {
    const isSure = await confirmed({
      title: t('participants.removing.title', { name }),
      message: t('participants.removing.message'),
      action: t('participants.removing.action'),
      destructive: true,
    });
    if (isSure) removeParticipant.mutate(id);
  }

  return (
    <PersonRow person={member} detail={lines.filter(Boolean).join('\n')} onPress={openerOf(member)}>
      {activity.can.edit && !isOver(activity, now) && (
        <IconButton
          writes
          icon="person-remove-outline"
          label={t('participants.remove', { name })}
          onPress={remove}
        />
      )}
    </PersonRow>
  );
}
