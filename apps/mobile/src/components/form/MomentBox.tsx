import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet } from '@/components/common';
import { formatDay, formatTime } from '@/i18n/dates';
import { colors } from '@/theme';

import type { MomentBoxProps } from './MomentBox.types';
import { PickerBox } from './PickerBox';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    prefix: '',
    show: formatDay,
    icon: 'calendar-outline',
    display: 'inline',
  },
  // A time rides on a day that has no clock change.
  time: {
    pattern: 'HH:mm',
    prefix: '2001-01-15T',
    show: formatTime,
    icon: 'time-outline',
    display: 'spinner',
  },
} as const;

export function MomentBox({ mode, label, value, onChange, invalid }: MomentBoxProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Date | null>(null);
  const { pattern, prefix, show, icon, display } = MODES[mode];

  const close = (): void => setPicked(null);
  const choose = (moment: Date): void => {
    close();
    onChange(lightFormat(moment, pattern));
  };

  return (
    <>
      <PickerBox
        label={label}
        value={value ? show(prefix + value) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={() => setPicked(value ? parseISO(prefix + value) : new Date())}
      />
      {picked && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={picked}
          onValueChange={(_event, moment) => choose(moment)}
          onDismiss={close}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('done')} onPress={() => choose(picked)} />}
        >
          <DateTimePicker
            mode={mode}
            display={display}
            themeVariant="dark"
            accentColor={colors.accent}
            value={picked}
            onValueChange={(_event, moment) => setPicked(moment)}
          />
        </Sheet>
      )}
    </>
  );
}
