import {
  needsOwner,
  reportOf,
  type BoardDetail,
  type CardGroup,
  type Report,
} from '@office/core/boards';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ListRow, Loaded, nameOf, Row, Section, Text } from '@/components';
import { BarChart, ProgressRing } from '@/components/charts';
import { LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { formatDate, formatter } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsWide } from '@/theme';

import { useBoard, useDoneByWeek } from '../hooks/boards';
import { useToday } from '../hooks/today';
import { groupName } from '../wording';

const AT_A_TIME = 10;
const formatWeek = formatter({ day: 'numeric', month: 'short' });

interface PanelProps {
  title: string;
  /** What its figures count. */
  note?: string;
  children: ReactNode;
}

function Panel({ title, note, children }: PanelProps): ReactElement {
  return (
    <Card>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
      {note ? <Text variant="meta">{note}</Text> : null}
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

function Overdue({ overdue }: Pick<Report, 'overdue'>): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <Section title={t('report.overdue', { count: overdue.length })}>
      <FirstFew of={overdue}>
        {(shown) =>
          shown.map((card) => {
            const owner = card.assignee ? nameOf(card.assignee.member) : t('task.noOwner');
            return (
              <ListRow
                key={card.id}
                title={card.title}
                detail={t('report.wasDue', {
                  date: formatDate(card.dueDate),
                  name: needsOwner(card) ? t('task.needsOwner') : owner,
                })}
                onPress={() => navigation.navigate('Task', { id: card.id })}
              />
            );
          })
        }
      </FirstFew>
    </Section>
  );
}

function barsOf(groups: CardGroup[]): BreakdownProps['bars'] {
  return groups.map((group) => ({ label: groupName(group), value: group.cards.length }));
}

type BreakdownProps = Omit<PanelProps, 'children'> &
  Pick<ComponentProps<typeof BarChart>, 'bars' | 'color'>;

function Breakdown({ bars, color, ...panel }: BreakdownProps): ReactElement {
  return (
    <Panel {...panel}>
      <FirstFew of={bars}>
        {(shown) => <BarChart horizontal color={color} label={panel.title} bars={shown} />}
      </FirstFew>
    </Panel>
  );
}

function Weeks({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  // Upright bars on a phone have no room for a label each.
  const isWide = useIsWide();
  const weeks = useDoneByWeek(board.id);
  const recent = weeks.data?.reduce((sum, { doneCount }) => sum + doneCount, 0) ?? board.doneCount;
  const earlier = Math.max(0, board.doneCount - recent);
  return (
    <Panel title={t('report.byWeek')} note={t('report.byWeekNote', { count: earlier })}>
      <Loaded query={weeks}>
        {(counts) => (
          <BarChart
            horizontal={!isWide}
            color="done"
            label={t('report.byWeek')}
            bars={counts.map(({ startDate, doneCount }) => ({
              label: isWide
                ? formatWeek(startDate)
                : t('report.weekOf', { date: formatWeek(startDate) }),
              value: doneCount,
            }))}
          />
        )}
      </Loaded>
    </Panel>
  );
}

function BoardReport({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday();
  const report = useMemo(() => reportOf(board, today), [board, today]);
  const { openCount, archivedDoneCount, archivedOpenCount } = report;
  const archived = { label: t('report.archivedDone'), value: archivedDoneCount };

  return (
    <StackScreen title={t('report.title')}>
      <Scroll>
        <Panel
          title={board.name}
          note={archivedOpenCount > 0 ? t('report.uncounted', { count: archivedOpenCount }) : ''}
        >
          <Row wrap gap="medium" style={styles.figures}>
            <ProgressRing percent={board.progress} label={t('board.progress')} />
            <Figure value={board.doneCount} label={t('report.done')} />
            <Figure value={openCount} label={t('report.open')} />
            <Figure value={board.taskCount} label={t('report.total')} />
          </Row>
        </Panel>
        <Breakdown
          title={t('report.byColumn')}
          bars={[...barsOf(report.byColumn), ...(archivedDoneCount > 0 ? [archived] : [])]}
        />
        {openCount > 0 && (
          <Breakdown
            title={t('report.byOwner')}
            note={t('report.byOwnerNote')}
            color="link"
            bars={barsOf(report.openByOwner)}
          />
        )}
        {openCount > 0 && board.labels.length > 0 && (
          <Breakdown
            title={t('report.byLabel')}
            note={t('report.byLabelNote')}
            color="inProgress"
            bars={barsOf(report.openByLabel)}
          />
        )}
        <Weeks board={board} />
        <Overdue overdue={report.overdue} />
      </Scroll>
    </StackScreen>
  );
}

export function BoardReportScreen({ route }: ScreenProps<'BoardReport'>): ReactElement {
  return (
    <LoadedScreen query={useBoard(route.params.id)}>
      {(board) => <BoardReport board={board} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-evenly' } });
