import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Dialog, type ButtonProps } from '@/components';

import { ConflictNotice } from './ConflictNotice';
import { useGuardedClose } from './discard';
import { Fields } from './Fields';
import { SubmitButton } from './SubmitButton';
import type { CheckedForm } from './useCheckedForm';

interface FormDialogProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  title: string;
  submitLabel?: string;
  submitKind?: ButtonProps['kind'];
  onClose: () => void;
  children: ReactNode;
}

/** A short form. It asks before dropping what was typed. */
export function FormDialog<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  submitKind,
  onClose,
  children,
}: FormDialogProps<Values>): ReactElement {
  const close = useGuardedClose(form, onClose);
  return (
    <Dialog
      title={title}
      onClose={close}
      footer={
        <>
          <ConflictNotice form={form} />
          <SubmitButton form={form} label={submitLabel} kind={submitKind} />
        </>
      }
    >
      <Fields form={form}>{children}</Fields>
    </Dialog>
  );
}
