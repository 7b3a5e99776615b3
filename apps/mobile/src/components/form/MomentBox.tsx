import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet } from '@/components';
import { formatDay, formatTime, momentOfClockTime } from '@/i18n/dates';
import { colors } from '@/theme';

import type { MomentBoxProps } from './MomentBox.types';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', show: formatDay, icon: 'calendar-outline', display: 'inline' },
  time: { pattern: 'HH:mm', show: formatTime, icon: 'time-outline', display: 'spinner' },
} as const;

export function MomentBox({ mode, label, value, onChange, invalid }: MomentBoxProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Date | null>(null);
  const { pattern, show, icon, display } = MODES[mode];
  const current = mode === 'time' ? momentOfClockTime(value) : value;

  const close = (): void => setPicked(null);
  const choose = (moment: Date): void => {
    close();
    onChange(lightFormat(moment, pattern));
  };

  return (
    <>
      <PickerBox
        label={label}
        value={value ? show(current) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={() => setPicked(value ? parseISO(current) : new Date())}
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
