import {
  hasStarted,
  isOver,
  signupState,
  type ActivityDetail,
  type Standing,
} from '@office/core/activities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, confirmed, Row, showSuccess, Text, type ButtonProps } from '@/components';

import { useSignupStep } from '../hooks/activities';
import type { Timed } from '../hooks/clock';
import { AnswersDialog } from './AnswersDialog';

/** The one thing that the member can do about their sign-up now, if there is one. */
function useSignupAction(
  { activity, now }: Timed<ActivityDetail>,
  askQuestions: () => void,
): ButtonProps | null {
  const { t } = useTranslation('activities');
  const { mutate, isPending: busy } = useSignupStep(activity.id);
  const { standing } = activity;
  const state = signupState(activity, now);

  function enter(): void {
    if (activity.questions.length > 0) return askQuestions();
    mutate(state === 'open' ? 'signUp' : 'joinWaitingList', {
      onSuccess: (entered) => entered.standing === 'seated' && showSuccess(t('signup.done')),
    });
  }

  async function leave(held: Standing): Promise<void> {
    const isSure = await confirmed({
      title: t(`leaving.${held}.title`),
      message: t(`leaving.${held}.message`),
      action: t(`leaving.${held}.action`),
      cancelLabel: t(`leaving.${held}.keep`),
      destructive: true,
    });
    if (isSure) mutate('cancelSignup');
  }

  if (standing && !hasStarted(activity, now)) {
    return {
      busy,
      kind: 'caution',
      label: t(`leaving.${standing}.action`),
      onPress: () => leave(standing),
    };
  }
  if (state === 'closed') return null;
  return { busy, label: t(state === 'open' ? 'signup.action' : 'signup.wait'), onPress: enter };
}

export function SignupBar({ activity, now }: Timed<ActivityDetail>): ReactElement | null {
  const { t } = useTranslation('activities');
  const [answering, setAnswering] = useState(false);
  const action = useSignupAction({ activity, now }, () => setAnswering(true));
  const { standing, waitingPlace: place } = activity;
  const state = signupState(activity, now);
  const entry = state === 'full' ? 'joinWaitingList' : 'signUp';
  const isShutOut = standing !== 'seated' && state !== 'open';
  if (isOver(activity, now) || !(action || isShutOut)) return null;

  return (
    <>
      {action && place !== null && (
        <Text role="status" centered>
          {t('signup.waiting', { place })}
        </Text>
      )}
      <Row>
        {isShutOut && (
          <View style={styles.slot}>
            <Button
              disabled
              kind="secondary"
              label={t(`state.${state}`)}
              onPress={() => undefined}
            />
          </View>
        )}
        {action && (
          <View style={styles.slot}>
            <Button writes {...action} />
          </View>
        )}
      </Row>
      {answering && (
        <AnswersDialog
          activity={activity}
          // After a lost reply the member is in already, and signing up again would change nothing.
          step={standing ? 'answer' : entry}
          onClose={() => setAnswering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, flexShrink: 1 } });
