import { zodResolver } from '@hookform/resolvers/zod';
import type { Conflict, Side } from '@office/core/common';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { RequestFailure } from '@/api/failure';
import { hideFailure } from '@/components';
import { useWhenInView } from '@/navigation/useWhenInView';

import { useUnsentValues, type UnsentOptions } from './useUnsentValues';

/** Ends a save quietly and leaves the form as it is, as when the person says no to a question. */
export class NotSent extends Error {}

/** How a field is spoken of away from its place in the form. */
export interface Caption {
  label: string;
  /** Puts a value into words. Text, numbers and switches need none. */
  describe?: (value: never) => string | undefined;
}

/** Fields that a colleague has changed too. Nothing is saved until the person has chosen. */
export interface Conflicts<Values> {
  /** Of the colleague's values. */
  version: number | undefined;
  listFor: (values: Values) => Conflict[];
  /** Takes a side for each conflict, by its path. */
  resolve: (sides: Record<string, Side>) => void;
  isComparing: boolean;
  setComparing: (isComparing: boolean) => void;
}

export interface CheckedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** While a save is under way, it gives that one. */
  submit: () => Promise<void>;
  /** Lets go of the unsent values that the device keeps. */
  forget: () => void;
  /** By field name. */
  captions: Map<string, Caption>;
  inputs: Map<string, Pick<TextInput, 'focus'> | null>;
  savesOnEnter: boolean;
  conflicts?: Conflicts<Values>;
}

export interface CheckedFormOptions<
  Values extends FieldValues,
  Result,
  Companion = unknown,
> extends UnsentOptions<Values, Companion> {
  /** The schema that the server checks the same input with. */
  schema: z.ZodType<unknown, FieldValues>;
  initial: Values;
  /** A mutation's `mutateAsync`, which shows the toast when it fails. */
  send: (values: Values) => Promise<Result>;
  /** False where a save tells many people, so that a stray Enter must not make one. */
  savesOnEnter?: boolean;
  /** Runs only while the form is in view, so a late reply never closes another screen. */
  onDone?: (result: Result) => void;
  /** Runs in place of `onDone` if the form was closed before the reply came. */
  onDoneLate?: (result: Result) => void;
}

/** A form that shows its schema's and the server's refusals at their fields, and keeps its text. */
export function useCheckedForm<Values extends FieldValues, Result, Companion = unknown>({
  schema,
  initial,
  send,
  savesOnEnter = true,
  onDone,
  onDoneLate,
  ...unsent
}: CheckedFormOptions<Values, Result, Companion>): CheckedForm<Values> {
  const sending = useRef<Promise<void>>(undefined);
  const [captions] = useState(() => new Map<string, Caption>());
  const [inputs] = useState<CheckedForm<Values>['inputs']>(() => new Map());
  const whenInView = useWhenInView();
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<unknown, Values>, undefined, { raw: true }),
  });
  const forget = useUnsentValues(form, unsent);

  async function sendValid(values: Values): Promise<void> {
    hideFailure();
    try {
      const result = await send(values);
      forget(values);
      if (!whenInView(() => onDone?.(result))) onDoneLate?.(result);
    } catch (error) {
      if (error instanceof NotSent) return;
      if (!(error instanceof RequestFailure)) throw error;
      form.setError('root', { message: error.message });
      for (const [field, message] of Object.entries(error.fields)) {
        form.setError(field as Path<Values>, { message });
      }
    }
  }

  function submit(): Promise<void> {
    sending.current ??= form
      .handleSubmit(sendValid)()
      .finally(() => (sending.current = undefined));
    return sending.current;
  }

  // The library's own waits a moment, in which fast typing would go into the old field.
  const setFocus = (name: string): void => inputs.get(name)?.focus();

  return { ...form, setFocus, submit, forget, captions, inputs, savesOnEnter };
}
