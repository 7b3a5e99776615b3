import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Footer, Scroll, StackScreen } from '@/components/screen';

import { ConflictNotice } from './ConflictNotice';
import { useDiscardGuard } from './discard';
import { Fields } from './Fields';
import { SubmitButton } from './SubmitButton';
import type { CheckedForm } from './useCheckedForm';

interface FormScreenProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  title: string;
  submitLabel?: string;
  actions?: ReactNode;
  /** Something besides its fields is unsaved, such as a file. */
  holdsMore?: boolean;
  children: ReactNode;
}

/** A long editor: Save stays above the keyboard, and leaving asks before dropping changes. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  actions,
  holdsMore,
  children,
}: FormScreenProps<Values>): ReactElement {
  useDiscardGuard(form, holdsMore);
  return (
    <StackScreen title={title} actions={actions}>
      <Scroll>
        <Fields form={form}>{children}</Fields>
      </Scroll>
      <Footer>
        <ConflictNotice form={form} />
        <SubmitButton form={form} label={submitLabel} />
      </Footer>
    </StackScreen>
  );
}
