import {
  AUDIENCE_PARTS,
  type AudiencePart,
  type AudiencePreview,
  type AudienceProposal,
  type LimitedAudience,
} from '@office/core/audiences';
import { MINUTE } from '@office/core/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Mutation } from '@/api/queryClient';

import { audiencesService } from '../services/organization';
import { useDepartments } from './departments';
import { useMembersById } from './members';
import { useRoles } from './roles';

export interface Named {
  part: AudiencePart;
  id: string;
  name: string;
}

/** The departments, roles and members that an audience names, in that order and each by name. */
export function useNamed(audience: LimitedAudience): Named[] {
  const { t } = useTranslation('organization');
  const known = {
    departmentIds: useDepartments().data,
    roleIds: useRoles().data,
    memberIds: useMembersById(audience.memberIds).map(({ id, displayName: name }) => ({
      id,
      name,
    })),
  };
  return AUDIENCE_PARTS.flatMap((part) =>
    audience[part]
      .map((id) => {
        const name = known[part]?.find((each) => each.id === id)?.name;
        return { part, id, name: name ?? t(`audience.unnamed.${part}`) };
      })
      .sort((one, other) => one.name.localeCompare(other.name)),
  );
}

export function useAudienceSize(body: Omit<AudienceProposal, 'subject'>): number | undefined {
  return useQuery({
    queryKey: ['audience', body],
    queryFn: () => audiencesService.preview({ body }),
    gcTime: MINUTE,
    meta: { watches: ['member'] },
  }).data?.memberCount;
}

export function usePreviewAudience(): Mutation<AudienceProposal, AudiencePreview> {
  return useMutation({ mutationFn: (body) => audiencesService.preview({ body }) });
}
