import {
  openCardsByOwner,
  overdueCards,
  shownCards,
  type BoardDetail,
  type ShownCard,
} from '@office/core/boards';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ListRow, Loaded, nameOf, Row, Section, Text } from '@/components';
import { BarChart, ProgressRing } from '@/components/charts';
import { LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { formatDate, formatter } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useBoard, useDoneByWeek } from '../hooks/boards';
import { useToday } from '../hooks/today';

const AT_A_TIME = 10;
const formatWeek = formatter({ day: 'numeric', month: 'short' });

function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

function Figure({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <View>
      <Text variant="figure" centered>
        {value}
      </Text>
      <Text color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

interface FirstFewProps<Item> {
  of: Item[];
  children: (shown: Item[]) => ReactNode;
}

/** Keeps a long list from pushing the rest of the report out of reach. */
function FirstFew<Item>({ of: items, children }: FirstFewProps<Item>): ReactElement {
  const { t } = useTranslation('boards');
  const [count, setCount] = useState(AT_A_TIME);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          kind="secondary"
          label={t('report.more')}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </>
  );
}

function Overdue({ cards }: { cards: ShownCard[] }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const overdue = overdueCards(cards, useToday().date);

  return (
    <Section title={t('report.overdue', { count: overdue.length })}>
      <FirstFew of={overdue}>
        {(shown) =>
          shown.map(({ id, title, dueDate, assignee }) => (
            <ListRow
              key={id}
              title={title}
              detail={t('report.wasDue', {
                date: formatDate(dueDate),
                name: assignee ? nameOf(assignee.member) : t('task.noOwner'),
              })}
              onPress={() => navigation.navigate('Task', { id })}
            />
          ))
        }
      </FirstFew>
    </Section>
  );
}

function Report({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const weeks = useDoneByWeek(board.id);
  const cards = useMemo(() => shownCards(board), [board]);
  const byColumn = board.columns.map(({ id, name }) => ({
    label: name,
    value: cards.filter(({ columnId }) => columnId === id).length,
  }));
  const byOwner = openCardsByOwner(cards).map(({ owner, count }) => ({
    label: owner ? nameOf(owner) : t('task.noOwner'),
    value: count,
  }));

  return (
    <StackScreen title={t('report.title')}>
      <Scroll>
        <Panel title={board.name}>
          <Row wrap gap="medium" style={styles.figures}>
            <ProgressRing percent={board.progress} label={t('board.progress')} />
            <Figure value={board.doneCount} label={t('report.done')} />
            <Figure value={board.taskCount} label={t('report.total')} />
          </Row>
        </Panel>
        <Panel title={t('report.byColumn')}>
          <BarChart horizontal label={t('report.byColumn')} bars={byColumn} />
        </Panel>
        {byOwner.length > 0 && (
          <Panel title={t('report.byOwner')}>
            <FirstFew of={byOwner}>
              {(bars) => (
                <BarChart horizontal color="link" label={t('report.byOwner')} bars={bars} />
              )}
            </FirstFew>
          </Panel>
        )}
        <Panel title={t('report.byWeek')}>
          <Loaded query={weeks}>
            {(counts) => (
              <BarChart
                color="done"
                label={t('report.byWeek')}
                bars={counts.map(({ startDate, doneCount }) => ({
                  label: formatWeek(startDate),
                  value: doneCount,
                }))}
              />
            )}
          </Loaded>
        </Panel>
        <Overdue cards={cards} />
      </Scroll>
    </StackScreen>
  );
}

export function BoardReportScreen({ route }: ScreenProps<'BoardReport'>): ReactElement {
  return (
    <LoadedScreen query={useBoard(route.params.id)}>
      {(board) => <Report board={board} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-evenly' } });
