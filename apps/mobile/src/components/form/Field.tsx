import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Reveal, Text } from '@/components';
import { colors, radius, size, space } from '@/theme';

import { ErrorText } from './ErrorText';
import type { CheckedForm } from './useCheckedForm';

/** How often the form around a field has been submitted. */
export const SubmitCount = createContext(0);

/** What every field that is bound to a form takes. */
export interface BoundFieldProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or its hint beneath. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const view = useRef<View>(null);
  const reveal = use(Reveal);
  const submitCount = use(SubmitCount);
  // Save would seem dead if the reason for its refusal were scrolled out of sight.
  const onSubmitted = useEffectEvent(() => {
    if (error && view.current) reveal(view.current);
  });
  useEffect(() => onSubmitted(), [submitCount]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Text color="muted">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.tiny } });

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.field,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.input,
  },
  button: {
    paddingVertical: space.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
  waiting: { opacity: 0.5 },
  invalid: { borderColor: colors.overdue, boxShadow: `0 0 0 1px ${colors.overdue}` },
});
