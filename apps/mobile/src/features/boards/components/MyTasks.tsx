import { dueGroupOf, type ListedTask } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  Fact,
  FloatingAdd,
  nameOf,
  PagedList,
  ProgressBar,
  Row,
  SearchBox,
  Section,
  Stack,
  Text,
} from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { size, space } from '@/theme';

import { useMyTasks } from '../hooks/tasks';
import { useToday } from '../hooks/today';
import { ColumnPill, CountMarks, DueMark, LabelPills } from './marks';
import { NewTaskDialog } from './NewTaskDialog';
import { DoneTick } from './ticks';

interface MyTaskProps {
  task: ListedTask;
  today: PlainDate;
  given: boolean;
}

function MyTask({ task, today, given }: MyTaskProps): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <View>
      <Card opens={task.id} onPress={() => navigation.navigate('Task', { id: task.id })}>
        <Stack gap="small" style={styles.besideTick}>
          <Text variant="overline">{task.boardName}</Text>
          <Text variant="cardTitle">{task.title}</Text>
        </Stack>
        {task.progress > 0 && <ProgressBar percent={task.progress} label={t('task.progress')} />}
        <Row wrap>
          <ColumnPill column={task.column} />
          {given && task.owner && <Fact icon="person-outline" text={nameOf(task.owner)} />}
          <DueMark task={task} today={today} />
          <CountMarks card={task} />
          <LabelPills labels={task.labels} />
        </Row>
      </Card>
      {!given && (
        <View style={styles.tick}>
          <DoneTick task={task} />
        </View>
      )}
    </View>
  );
}

interface MyTasksProps {
  /** Shows the tasks that I gave to others, in place of my own. */
  given: boolean;
  onShowGiven: (given: boolean) => void;
}

export function MyTasks({ given, onShowGiven }: MyTasksProps): ReactElement {
  const { t } = useTranslation('boards');
  const search = useSearch();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const tasks = useMyTasks(search.query, given);
  const nothing = given ? 'nothingGiven' : 'nothingMine';
  const empty = search.query ? 'noMatch' : nothing;

  return (
    <>
      <PagedList
        query={tasks}
        header={
          <Stack gap="tiny">
            <SearchBox label={t('task.searchMine')} search={search} />
            <Row>
              <Chip label={t('views.given')} selected={given} onPress={() => onShowGiven(!given)} />
            </Row>
          </Stack>
        }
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
              <MyTask task={task} today={today.date} given={given} />
            </Stack>
          );
        }}
      />
      {!given && <FloatingAdd label={t('task.new')} onPress={() => setAdding(true)} />}
      {adding && <NewTaskDialog onClose={() => setAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  besideTick: { paddingRight: size.touch - space.small },
  tick: { position: 'absolute', top: space.tiny, right: space.tiny },
});
