import { headCountOf } from '@office/core/organization';
import { useWatch } from 'react-hook-form';

import type { CheckedForm } from '@/components/form';
import { useMembership, useStructure } from '@/features/organization';

import type { ItemValues } from '../itemValues';

/** How many people an item is for. Someone who is both named and in a department counts twice. */
export function useHeadCount(form: CheckedForm<ItemValues>): number {
  const { departmentId } = useMembership().member;
  const { tree = [], unplacedCount = 0 } = useStructure().data ?? {};
  const [participantIds, departmentIds, everyone] = useWatch({
    control: form.control,
    name: ['participantIds', 'departmentIds', 'everyone'],
  });
  if (everyone) return headCountOf(tree) + unplacedCount;
  const invited = tree.filter(({ id }) => departmentIds.includes(id));
  const owner = invited.some(({ id }) => id === departmentId) ? 0 : 1;
  return owner + participantIds.length + headCountOf(invited);
}
