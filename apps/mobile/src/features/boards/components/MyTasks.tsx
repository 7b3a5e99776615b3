import { dueGroupOf, type ListedTask } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PagedList, ProgressBar, Row, SearchBox, Section, Stack, Text } from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useMyTasks } from '../hooks/tasks';
import { useToday } from '../hooks/today';
import { ColumnPill, DueMark } from './marks';

function MyTask({ task, today }: { task: ListedTask; today: PlainDate }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Task', { id: task.id })}>
      <Text variant="overline">{task.boardName}</Text>
      <Text variant="cardTitle">{task.title}</Text>
      {task.progress > 0 && <ProgressBar percent={task.progress} label={t('task.progress')} />}
      <Row wrap>
        <ColumnPill column={task.column} />
        <DueMark task={task} today={today} />
      </Row>
    </Card>
  );
}

export function MyTasks(): ReactElement {
  const { t } = useTranslation('boards');
  const search = useSearch();
  const today = useToday();
  const tasks = useMyTasks(search.query);
  const empty = search.query ? 'noMatch' : 'nothingMine';

  return (
    <PagedList
      query={tasks}
      header={<SearchBox label={t('task.searchMine')} search={search} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: t(`${empty}.title`),
        hint: t(`${empty}.hint`),
      }}
      renderItem={(task, previous) => {
        const group = dueGroupOf(task.dueDate, today);
        const leads = !previous || dueGroupOf(previous.dueDate, today) !== group;
        return (
          <Stack gap="small">
            {leads && <Section title={t(`due.${group}`)} />}
            <MyTask task={task} today={today.date} />
          </Stack>
        );
      }}
    />
  );
}
