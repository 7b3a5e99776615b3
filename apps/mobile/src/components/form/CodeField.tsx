import { tidyCode } from '@office/core/common';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CodeField as Cells } from 'react-native-confirmation-code-field';

import { Text } from '@/components';
import { colors, space } from '@/theme';

import { Field, fieldStyles, type BoundFieldProps } from './Field';

/** Room for the spaces and dashes of a pasted code, and for a link around it. */
const LONGEST_PASTE = 1000;

interface CodeFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  length: number;
  digitsOnly?: boolean;
  autoFocus?: boolean;
  /** Finds the code in what was typed or pasted. */
  read?: (typed: string) => string;
  onFilled?: () => unknown;
}

export function CodeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  length,
  digitsOnly,
  autoFocus,
  read = tidyCode,
  onFilled,
}: CodeFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const value: string = field.value;

  function change(typed: string): void {
    // Typing after a refused code starts a new one.
    const startsAnew = fieldState.invalid && value.length === length && typed.startsWith(value);
    const code = read(typed.slice(startsAnew ? length : 0))
      .replace(digitsOnly ? /\D/g : /[^A-Z\d]/g, '')
      .slice(0, length);
    field.onChange(code);
    if (code.length === length && code !== value) onFilled?.();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Cells
        aria-label={label}
        value={value}
        onChangeText={change}
        cellCount={length}
        maxLength={LONGEST_PASTE}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete={digitsOnly ? 'one-time-code' : 'off'}
        inputMode={digitsOnly ? 'numeric' : 'text'}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              styles.cell,
              fieldState.invalid && fieldStyles.invalid,
              isFocused && styles.focused,
            ]}
          >
            <Text variant="dialogTitle" color="inputText" maxFontSizeMultiplier={1.3}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.tiny + 2 },
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  focused: { boxShadow: `0 0 0 3px ${colors.accent}` },
});
