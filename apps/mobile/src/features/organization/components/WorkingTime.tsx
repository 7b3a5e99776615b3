import { shiftDate, wallClockAt } from '@office/core/common';
import type { Member, ProfileEdit } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, FactTile, FactTiles, Row } from '@/components';
import { Field, type CheckedForm } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import { firstDayOfWeek, formatTime, formatWeekday, formatZone } from '@/i18n/dates';

const A_SUNDAY = '2001-01-14';
const WEEK = Array.from({ length: 7 }, (_, offset) => (firstDayOfWeek + offset) % 7);

const dayName = (day: number): string => formatWeekday(shiftDate(A_SUNDAY, day));
const clock = (time: string): string => formatTime(`${A_SUNDAY}T${time}`);

/** An unbroken run of days is named by its ends. */
function daysInWords(days: number[]): string {
  const names = WEEK.filter((day) => days.includes(day)).map(dayName);
  const isRun = names.length > 2 && WEEK.map(dayName).join().includes(names.join());
  return isRun ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

export function WorkingTime({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('organization');
  const { timeZone } = member;
  const { days, start, end } = member.workingHours;
  return (
    <FactTiles>
      <FactTile
        label={t('profile.localTime')}
        value={clock(wallClockAt(useNow(), timeZone).time)}
        detail={formatZone(timeZone)}
      />
      <FactTile
        label={t('profile.workingHours')}
        value={days.length > 0 ? `${clock(start)} – ${clock(end)}` : t('profile.noWorkingDays')}
        detail={daysInWords(days)}
      />
    </FactTiles>
  );
}

export function WorkingDaysField({
  form,
}: {
  form: CheckedForm<Required<ProfileEdit>>;
}): ReactElement {
  const { t } = useTranslation('organization');
  const { field } = useController({ control: form.control, name: 'workingHours.days' });
  const days = field.value;
  const label = t('profile.workingDays');

  function toggle(day: number): void {
    field.onChange(
      days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort(),
    );
  }

  return (
    <Field label={label} hint={t('profile.workingHint')}>
      <Row wrap gap="tiny" role="group" aria-label={label}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            label={dayName(day)}
            selected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}
