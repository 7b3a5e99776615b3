import { taskSpan, type ActivityDetail, type ActivityTask } from '@office/core/activities';
import type { Instant } from '@office/core/common';
import type { Span } from '@office/core/schedule';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Choice, ListRow, Pill, Row, Section, Text } from '@/components';
import { useTickItem } from '@/features/schedule';
import { formatDayAndTime } from '@/i18n/dates';
import { layout } from '@/theme';

import type { Timed } from '../hooks/clock';

type Step = Span & { id: string; title: string };

function stepsOf(activity: ActivityDetail): Step[] {
  return [...activity.templates]
    .sort((one, other) => other.daysBefore - one.daysBefore)
    .map(({ id, title, daysBefore }) => ({ id, title, ...taskSpan(activity, daysBefore) }));
}

/** The tasks that a seat would bring. */
export function PreparationPreview({ activity }: { activity: ActivityDetail }): ReactElement {
  const { t } = useTranslation('activities');
  return (
    <Section title={t('tasks.title')}>
      <Text color="muted">{t('tasks.preview')}</Text>
      {stepsOf(activity).map(({ id, title, startAt }) => (
        <ListRow
          key={id}
          lead="clipboard-outline"
          title={title}
          detail={formatDayAndTime(startAt)}
        />
      ))}
    </Section>
  );
}

function TaskTick({
  step,
  task,
  now,
}: {
  step: Step;
  task: ActivityTask;
  now: Instant;
}): ReactElement {
  const { t } = useTranslation('activities');
  const { mutate, reset, variables: asked, isError } = useTickItem();
  // A tick shows at once, and stays until the server has confirmed or refused it.
  const checked = asked && !isError ? asked.done : task.done;
  useEffect(reset, [reset, task.done]);

  return (
    <Row>
      <View style={layout.fill}>
        <Choice
          writes
          role="checkbox"
          label={step.title}
          detail={formatDayAndTime(step.startAt)}
          checked={checked}
          onChange={(done) => mutate({ id: task.itemId, done })}
        />
      </View>
      {!checked && step.endAt <= now && <Pill tone="overdue" label={t('tasks.overdue')} />}
    </Row>
  );
}

export function MyPreparation({ activity, now }: Timed<ActivityDetail>): ReactElement {
  const { t } = useTranslation('activities');
  const { myTasks } = activity;
  const done = myTasks.filter((task) => task.done).length;
  return (
    <Section
      title={t('tasks.title')}
      action={<Text variant="meta">{t('tasks.progress', { done, total: myTasks.length })}</Text>}
    >
      <Card>
        {stepsOf(activity).map((step) => {
          const task = myTasks.find(({ templateId }) => templateId === step.id);
          return task && <TaskTick key={step.id} step={step} task={task} now={now} />;
        })}
      </Card>
    </Section>
  );
}
