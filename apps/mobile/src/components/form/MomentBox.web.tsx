import { use, type CSSProperties, type ReactElement, type SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Waiting } from '@/components';
import { colors, faces, radius, size } from '@/theme';

import { fieldStyles } from './Field';
import type { MomentBoxProps } from './MomentBox.types';

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.field - 2,
  padding: '0 10px 0 12px',
  border: 0,
  borderRadius: radius.field,
  background: 'none',
  color: colors.inputText,
  colorScheme: 'light',
  fontFamily: faces.regular.fontFamily,
  fontSize: 16,
};

export function MomentBox({ mode, label, value, onChange, invalid }: MomentBoxProps): ReactElement {
  const isWaiting = use(Waiting);

  // A browser reports no change between an empty box and a mistyped one, so each key is checked.
  function report({ currentTarget: box }: SyntheticEvent<HTMLInputElement>): void {
    if (box.value !== value || box.value === '') onChange(box.value, box.validity.badInput);
  }

  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        invalid && fieldStyles.invalid,
        isWaiting && fieldStyles.waiting,
      ]}
    >
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Without a maximum, the year takes six digits.
        max={mode === 'date' ? '2999-12-31' : undefined}
        readOnly={isWaiting}
        value={value}
        onChange={report}
        onKeyUp={report}
        style={INPUT}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 0 } });
