import { Answer, type ScheduleItem } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Choice, Icon, Row, Tappable, Text } from '@/components';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/i18n/dates';
import { colors, radius, size, space } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { useParticipate } from '../hooks/items';

/** A participant's answer, which holds for a whole series. */
export function AnswerCard({
  item,
  event,
}: {
  item: ScheduleItem;
  event: CalendarEvent;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { mutate } = useParticipate();
  const aboutOne = event.endAt > useNow() ? 'answering.single' : 'answering.past';
  const question = t(item.repeatRule === 'none' ? aboutOne : 'answering.series');

  return (
    <Card>
      <Text variant="strong">{question}</Text>
      <Row role="radiogroup" aria-label={question}>
        {Answer.options.map((answer) => {
          const checked = item.answer === answer;
          const ink = checked ? 'onAccent' : 'text';
          return (
            <Tappable
              key={answer}
              writes
              role="radio"
              aria-checked={checked}
              onPress={() => mutate({ id: item.id, answer })}
              style={[styles.answer, checked && styles.checked]}
            >
              {checked && <Icon name="checkmark" color={ink} size={18} />}
              <Text variant="strong" color={ink}>
                {t(`answers.${answer}`)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      <SkipSwitch event={event} />
    </Card>
  );
}

/** Leaves out one occurrence of a series in which the member takes part. */
function SkipSwitch({ event }: { event: CalendarEvent }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { mutate } = useParticipate();
  const { id, state, occurrence: date } = event;
  if (!date || state === 'declined') return null;

  return (
    <Choice
      writes
      role="switch"
      label={t('answering.skip')}
      detail={formatDay(event.firstDate)}
      checked={state === 'skipped'}
      onChange={(skipped) => mutate({ id, occurrence: { date, skipped } })}
    />
  );
}

const styles = StyleSheet.create({
  answer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    minHeight: size.button,
    borderRadius: radius.field,
    backgroundColor: colors.secondary,
  },
  checked: { backgroundColor: colors.accent },
});
