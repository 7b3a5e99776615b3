import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Waiting } from '@/components';

import { SubmitCount } from './Field';
import type { CheckedForm } from './useCheckedForm';

/** The fields of a form that closes once saved. They wait meanwhile, so no late typing is lost. */
export function Fields<Values extends FieldValues>({
  form,
  children,
}: {
  form: CheckedForm<Values>;
  children: ReactNode;
}): ReactElement {
  const { isSubmitting, submitCount } = useFormState({ control: form.control });
  return (
    <Waiting value={isSubmitting}>
      <SubmitCount value={submitCount}>{children}</SubmitCount>
    </Waiting>
  );
}
