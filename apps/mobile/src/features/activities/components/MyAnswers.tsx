import { hasOpenQuestions, mayAnswer, type ActivityDetail } from '@office/core/activities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListRow } from '@/components';

import type { Timed } from '../hooks/clock';
import { describeAnswers } from '../wording';
import { AnswersDialog } from './AnswersDialog';

/** What I answered, or a call to answer what is still open. */
export function MyAnswers({ activity, now }: Timed<ActivityDetail>): ReactElement {
  const { t } = useTranslation('activities');
  const [answering, setAnswering] = useState(false);
  const { questions, myAnswers } = activity;
  const open = mayAnswer(activity, now) ? () => setAnswering(true) : undefined;

  return (
    <>
      {open && hasOpenQuestions(questions, myAnswers) ? (
        <Banner tone="toDo" icon="help-circle-outline" message={t('answers.wanted')}>
          <Button compact writes kind="quiet" label={t('answers.give')} onPress={open} />
        </Banner>
      ) : (
        <ListRow
          lead="help-circle-outline"
          title={t('answers.mine')}
          detail={describeAnswers(questions, myAnswers)}
          onPress={open}
        />
      )}
      {answering && (
        <AnswersDialog activity={activity} step="answer" onClose={() => setAnswering(false)} />
      )}
    </>
  );
}
