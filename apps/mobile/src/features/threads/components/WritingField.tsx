import type { Writing } from '@office/core/threads';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { Field, useBoundField, type BoundFieldProps } from '@/components/form';

import type { ThreadRef } from '../hooks/entries';
import { WritingBox } from './WritingBox';

interface WritingFieldProps<Values extends Writing> extends Omit<BoundFieldProps<Values>, 'name'> {
  thread?: ThreadRef;
  limit: number;
  autoFocus?: boolean;
}

/** The box as a field of a form that has a `text` and its `labels`. */
export function WritingField<Values extends Writing>({
  form,
  label,
  hint,
  thread,
  limit,
  autoFocus,
}: WritingFieldProps<Values>): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { control } = form;
  const { field: text, fieldState } = useBoundField({ form, name: 'text' as Path<Values>, label });
  const { field: labels } = useController({ control, name: 'labels' as Path<Values> });
  const { ref, value, onChange } = text;
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <WritingBox
        thread={thread}
        limit={limit}
        inputRef={inputRef}
        suggestions="below"
        box={{ label, autoFocus, invalid: fieldState.invalid, style: styles.box }}
        value={{ text: value, labels: labels.value } as Writing}
        onChange={(writing) => {
          labels.onChange(writing.labels);
          onChange(writing.text);
        }}
        onSubmit={form.submit}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 160 } });
