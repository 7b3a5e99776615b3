import { lengthOf } from '@office/core/common';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input, Text, Waiting, type InputProps } from '@/components';
import { colors, space, typography } from '@/theme';

import { fieldStyles } from './Field';

export interface TextBoxProps extends InputProps {
  label: string;
  /** Shows a count against it. Longer text is refused by the schema, never cut. */
  limit?: number;
  invalid?: boolean;
}

/** Long text is written on the card colour: so much white would glare in a dark app. */
const INKS = {
  short: { hint: 'inputHint', excess: 'destructive' },
  long: { hint: 'muted', excess: 'overdueText' },
} as const;

export function TextBox({ label, limit, invalid, style, ...input }: TextBoxProps): ReactElement {
  const { t } = useTranslation();
  const isWaiting = use(Waiting);
  const length = lengthOf(input.value ?? '');
  const inks = INKS[input.multiline ? 'long' : 'short'];
  return (
    <View style={[styles.frame, isWaiting && fieldStyles.waiting]}>
      <Input
        aria-label={label}
        aria-invalid={invalid}
        readOnly={isWaiting}
        placeholderTextColor={colors[inks.hint]}
        style={[
          typography.label,
          fieldStyles.box,
          styles.input,
          input.multiline ? styles.multiline : limit !== undefined && styles.counted,
          invalid && fieldStyles.invalid,
          style,
        ]}
        {...input}
      />
      {limit !== undefined && (
        <Text
          aria-hidden
          variant="meta"
          color={length > limit ? inks.excess : inks.hint}
          style={[styles.count, input.multiline && styles.countBelow]}
        >
          {t('lengthOf', { length, limit })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { color: colors.inputText },
  counted: { paddingRight: 72 },
  multiline: {
    minHeight: 110,
    paddingTop: 10,
    paddingBottom: space.large,
    verticalAlign: 'top',
    color: colors.text,
    backgroundColor: colors.card,
  },
  count: { position: 'absolute', right: 12, backgroundColor: colors.input, pointerEvents: 'none' },
  // A strip of its own, which a long text scrolls behind.
  countBelow: {
    left: 12,
    bottom: 1,
    paddingVertical: 3,
    textAlign: 'right',
    backgroundColor: colors.card,
  },
});
