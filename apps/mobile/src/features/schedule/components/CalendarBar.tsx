import { PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, Icon, IconButton, Row, Segments, Tappable, Text } from '@/components';
import { Field, MomentBox } from '@/components/form';
import { layout, radius, size, space } from '@/theme';

import { useShowDate, type CalendarView } from '../hooks/calendarState';
import { PERIODS } from '../periods';
import type { OnPage } from './swiping';

function JumpDialog({ date, onClose }: { date: PlainDate; onClose: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const showDate = useShowDate();
  const [entered, setEntered] = useState(date);
  const [error, setError] = useState<string>();

  function go(): void {
    const complaint = PlainDate.safeParse(entered).error?.issues[0]?.message;
    if (complaint) return setError(complaint);
    showDate(entered);
    onClose();
  }

  return (
    <Dialog
      title={t('jump.title')}
      onClose={onClose}
      footer={<Button label={t('jump.go')} onPress={go} />}
    >
      <Field label={t('jump.date')} error={error}>
        <MomentBox
          mode="date"
          label={t('jump.date')}
          value={entered}
          invalid={Boolean(error)}
          onChange={setEntered}
        />
      </Field>
    </Dialog>
  );
}

interface CalendarBarProps<Shown> {
  views: readonly Shown[];
  view: Shown;
  date: PlainDate;
  onView: (view: Shown) => void;
  onPage: OnPage;
}

export function CalendarBar<Shown extends CalendarView>({
  views,
  view,
  date,
  onView,
  onPage,
}: CalendarBarProps<Shown>): ReactElement {
  const { t } = useTranslation('schedule');
  const showDate = useShowDate();
  const [jumping, setJumping] = useState(false);
  const nameOf = (shown: CalendarView): string => t(`views.${shown}`);
  const unit: CalendarView = view;
  const period = PERIODS[view].name(date);

  return (
    <View style={styles.bar}>
      <View style={styles.views}>
        <Segments
          options={views.map((value) => ({ value, label: nameOf(value) }))}
          value={view}
          onChange={onView}
        />
      </View>
      <Row gap="tiny" style={styles.paging}>
        <View style={layout.fill}>
          <Tappable
            aria-label={t('jump.open', { period })}
            onPress={() => setJumping(true)}
            style={styles.period}
          >
            <Text variant="cardTitle" aria-live="polite" style={layout.shrink}>
              {period}
            </Text>
            <Icon name="caret-down" size={14} />
          </Tappable>
        </View>
        <IconButton icon="chevron-back" label={t(`previous.${unit}`)} onPress={() => onPage(-1)} />
        <View>
          <Button compact kind="quiet" label={t('today')} onPress={() => showDate()} />
        </View>
        <IconButton icon="chevron-forward" label={t(`next.${unit}`)} onPress={() => onPage(1)} />
      </Row>
      {jumping && <JumpDialog date={date} onClose={() => setJumping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.large, rowGap: space.tiny },
  views: { flexGrow: 1, flexBasis: 260 },
  paging: { flexGrow: 100, flexShrink: 1, flexBasis: 320 },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.small,
    maxWidth: '100%',
    minHeight: size.touch,
    borderRadius: radius.field,
  },
});
