import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '@/components/form';

interface IdSet {
  ids: string[];
  error: string | undefined;
  add: (ids: string[]) => void;
  remove: (ids: string[]) => void;
}

/** A form field that holds ids, sorted and without repeats, as the server keeps them. */
export function useIdSet<Values extends FieldValues>({
  form,
  name,
}: Pick<BoundFieldProps<Values>, 'form' | 'name'>): IdSet {
  const { field, fieldState } = useController({ control: form.control, name });
  // Read anew, since ids can arrive from a request that began several changes ago.
  const current = (): string[] => form.getValues(name);
  return {
    ids: field.value,
    error: fieldState.error?.message,
    add: (ids) => field.onChange([...new Set([...current(), ...ids])].sort()),
    remove: (ids) => field.onChange(current().filter((id) => !ids.includes(id))),
  };
}
