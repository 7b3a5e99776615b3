import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { RequestFailure } from '@/api/failure';
import { hideFailure } from '@/components';

import { useUnsentValues, type UnsentOptions } from './useUnsentValues';

export interface CheckedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Lets go of the unsent values that the device keeps. */
  forget: () => void;
  /** After a conflict: what somebody else saved meanwhile. */
  theirs?: Partial<Values>;
}

export interface CheckedFormOptions<
  Values extends FieldValues,
  Result,
  Companion = unknown,
> extends UnsentOptions<Companion> {
  /** The schema that the server checks the same input with. */
  schema: z.ZodType<unknown, FieldValues>;
  initial: Values;
  /** A mutation's `mutateAsync`, which shows the toast when it fails. */
  send: (values: Values) => Promise<Result>;
  onDone?: (result: Result) => void;
}

/** A form that shows its schema's and the server's refusals at their fields, and keeps its text. */
export function useCheckedForm<Values extends FieldValues, Result, Companion = unknown>({
  schema,
  initial,
  send,
  onDone,
  ...unsent
}: CheckedFormOptions<Values, Result, Companion>): CheckedForm<Values> {
  const sending = useRef(false);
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
      onDone?.(result);
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      form.setError('root', { message: error.message });
      for (const [field, message] of Object.entries(error.fields)) {
        form.setError(field as Path<Values>, { message });
      }
    }
  }

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    await form
      .handleSubmit(sendValid)()
      .finally(() => (sending.current = false));
  }

  return { ...form, submit, forget };
}
