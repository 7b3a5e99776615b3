import { Answer, type ScheduleItem } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Choice, Row, Text } from '@/components/common';
import { formatDay } from '@/i18n/dates';

import type { Entry } from '../entries';
import { useParticipate } from '../hooks/items';

/** A participant's answer, which holds for a whole series, and the switch to skip one occurrence. */
export function AnswerCard({ item, entry }: { item: ScheduleItem; entry: Entry }): ReactElement {
  const { t } = useTranslation('schedule');
  const { mutate } = useParticipate();
  const { id, occurrence: date } = entry;
  const question = t(date ? 'answering.series' : 'answering.single');

  return (
    <Card>
      <Text variant="strong">{question}</Text>
      <Row wrap gap="large" role="radiogroup" aria-label={question}>
        {Answer.options.map((answer) => (
          <Choice
            key={answer}
            writes
            role="radio"
            label={t(`answers.${answer}`)}
            checked={item.answer === answer}
            onChange={() => mutate({ id, answer })}
          />
        ))}
      </Row>
      {date && item.answer !== 'no' ? (
        <Choice
          writes
          role="switch"
          label={t('answering.skip')}
          detail={formatDay(entry.firstDate)}
          checked={item.skippedDates.includes(date)}
          onChange={(skipped) => mutate({ id, occurrence: { date, skipped } })}
        />
      ) : null}
    </Card>
  );
}
