import { shiftDate, toggled, wallClockAt } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chip,
  FactTile,
  FactTiles,
  IconButton,
  OptionSheet,
  Row,
  Stack,
} from '@/components';
import { Field, MomentField, type CheckedForm } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import { formatClockTime, formatWeekday, formatZone, weekInOrder } from '@/i18n/dates';
import { inAList } from '@/i18n/lines';

import type { ProfileValues } from '../profileValues';

const A_SUNDAY = '2001-01-14';

const dayName = (day: number): string => formatWeekday(shiftDate(A_SUNDAY, day));

function describeHours({ start, end }: Record<'start' | 'end', string>): string {
  return `${formatClockTime(start)} – ${formatClockTime(end)}`;
}

/** An unbroken run of days is named by its ends. */
function describeDays(days: number[]): string {
  const names = weekInOrder()
    .filter((day) => days.includes(day))
    .map(dayName);
  const isRun = names.length > 2 && weekInOrder().map(dayName).join().includes(names.join());
  return isRun ? `${names[0]} – ${names.at(-1)}` : inAList(names);
}

export function WorkingTime({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('organization');
  const { timeZone } = member;
  const { days, otherHours = [], ...usual } = member.workingHours;
  const differing = otherHours.filter(({ day }) => days.includes(day));
  const usualDays = days.filter((day) => !differing.some((other) => other.day === day));
  return (
    <FactTiles>
      <FactTile
        label={t('profile.localTime')}
        value={formatClockTime(wallClockAt(useNow(), timeZone).time)}
        detail={formatZone(timeZone)}
      />
      <FactTile
        label={t('profile.workingHours')}
        value={days.length > 0 ? describeHours(usual) : t('profile.noWorkingDays')}
        detail={[
          describeDays(usualDays),
          ...differing.map((other) => `${dayName(other.day)} ${describeHours(other)}`),
        ].join('\n')}
      />
    </FactTiles>
  );
}

interface ProfileFormProps {
  form: CheckedForm<ProfileValues>;
}

function WorkingDaysField({ form }: ProfileFormProps): ReactElement {
  const { t } = useTranslation('organization');
  const { field } = useController({ control: form.control, name: 'workingHours.days' });
  const days = field.value;
  const label = t('profile.workingDays');

  return (
    <Field label={label} hint={t('profile.workingHint')}>
      <Row wrap gap="tiny" role="group" aria-label={label}>
        {weekInOrder().map((day) => (
          <Chip
            key={day}
            label={dayName(day)}
            selected={days.includes(day)}
            onPress={() => field.onChange(toggled(days, day).sort())}
          />
        ))}
      </Row>
    </Field>
  );
}

function OtherHoursFields({ form }: ProfileFormProps): ReactElement {
  const { t } = useTranslation('organization');
  const [isChoosing, setChoosing] = useState(false);
  const {
    days,
    start,
    end,
    otherHours = [],
  } = useWatch({ control: form.control, name: 'workingHours' });
  const usualDays = weekInOrder().filter(
    (day) => days.includes(day) && !otherHours.some((other) => other.day === day),
  );

  function change(shifts: typeof otherHours): void {
    form.setValue('workingHours.otherHours', shifts, { shouldDirty: true });
  }

  return (
    <>
      {otherHours.map(({ day }, index) => (
        <Row key={day} style={styles.otherDay}>
          {(['start', 'end'] as const).map((edge) => (
            <Stack key={edge} fill>
              <MomentField
                form={form}
                name={`workingHours.otherHours.${index}.${edge}`}
                mode="time"
                label={t(`profile.otherHours.${edge}`, { day: dayName(day) })}
              />
            </Stack>
          ))}
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('profile.otherHours.remove', { day: dayName(day) })}
            onPress={() => change(otherHours.filter((other) => other.day !== day))}
          />
        </Row>
      ))}
      {usualDays.length > 1 && (
        <Button
          compact
          kind="quiet"
          icon="add"
          label={t('profile.otherHours.add')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title={t('profile.otherHours.add')}
          options={usualDays.map((day) => ({ value: day, label: dayName(day) }))}
          onChoose={(day) => change([...otherHours, { day, start, end }])}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function WorkingHoursFields({ form }: ProfileFormProps): ReactElement {
  const { t } = useTranslation('organization');
  const { start, end } = useWatch({ control: form.control, name: 'workingHours' });
  return (
    <>
      <WorkingDaysField form={form} />
      <MomentField form={form} name="workingHours.start" mode="time" label={t('profile.start')} />
      <MomentField
        form={form}
        name="workingHours.end"
        mode="time"
        label={t('profile.end')}
        hint={end < start ? t('profile.nextDay') : undefined}
      />
      <OtherHoursFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({ otherDay: { alignItems: 'flex-end' } });
