import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { instantAt, wallClockAt } from '@office/core/common';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components';
import { deviceZone, formatClockTime, formatDay } from '@/i18n/dates';
import { colors } from '@/theme';

import type { MomentBoxProps } from './MomentBox.types';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { icon: 'calendar-outline', display: 'inline' },
  time: { icon: 'time-outline', display: 'spinner' },
} as const;

/** A picker shows an instant. This gives it the half that is not picked, far from any clock change. */
const ORDINARY = { date: '2001-01-15', time: '12:00' };

interface PickerProps extends Pick<MomentBoxProps, 'mode' | 'label'> {
  initial: Date;
  onChoose: (moment: Date) => void;
  onClose: () => void;
}

function IosPicker({ mode, label, initial, onChoose, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(initial);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => onChoose(picked)} />}
    >
      <DateTimePicker
        mode={mode}
        display={MODES[mode].display}
        themeVariant="dark"
        accentColor={colors.accent}
        style={styles.picker}
        value={picked}
        onValueChange={(_event, moment) => setPicked(moment)}
      />
    </Sheet>
  );
}

/** Opens the dialog once. The library's component opens it at every render, which resets it. */
function AndroidPicker({ mode, initial, onChoose, onClose }: PickerProps): null {
  const settle = useEffectEvent((moment?: Date) => (moment ? onChoose(moment) : onClose()));
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      onValueChange: (_event, moment) => settle(moment),
      onDismiss: () => settle(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initial]);
  return null;
}

const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

export function MomentBox({ mode, label, value, onChange, invalid }: MomentBoxProps): ReactElement {
  const [initial, setInitial] = useState<Date | null>(null);
  const close = (): void => setInitial(null);

  function open(): void {
    setInitial(
      value ? new Date(instantAt({ ...ORDINARY, [mode]: value }, deviceZone)) : new Date(),
    );
  }

  function choose(moment: Date): void {
    const { date, time } = wallClockAt(moment.toISOString(), deviceZone);
    close();
    onChange(mode === 'date' ? date : time.slice(0, 5));
  }

  const format = mode === 'date' ? formatDay : formatClockTime;

  return (
    <>
      <PickerBox
        label={label}
        value={value ? format(value) : undefined}
        icon={MODES[mode].icon}
        invalid={invalid}
        onPress={open}
      />
      {initial && (
        <Picker mode={mode} label={label} initial={initial} onChoose={choose} onClose={close} />
      )}
    </>
  );
}

// The picker has a width of its own, which on a small phone is more than the sheet's padding leaves.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
