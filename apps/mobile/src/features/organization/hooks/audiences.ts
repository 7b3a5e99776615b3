import {
  AUDIENCE_PARTS,
  type Audience,
  type AudiencePart,
  type AudiencePreview,
  type AudienceProposal,
  type LimitedAudience,
} from '@office/core/audiences';
import { MINUTE } from '@office/core/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Mutation } from '@/api/queryClient';
import { translateName } from '@/i18n';
import { compareNames, inAList } from '@/i18n/lines';

import { audiencesService } from '../services/organization';
import { useDepartments } from './departments';
import { useMembersById } from './members';
import { useRoles } from './roles';

interface Named {
  part: AudiencePart;
  id: string;
  name: string;
}

/** Gives a function that lists what an audience names. Of people it knows only `memberIds`. */
export function useNames(memberIds: string[]): (audience: LimitedAudience) => Named[] {
  const { t } = useTranslation('organization');
  const known = {
    departmentIds: useDepartments().data,
    roleIds: useRoles().data?.map(({ id, name }) => ({ id, name: translateName(name) })),
    memberIds: useMembersById(memberIds).map(({ id, displayName: name }) => ({
      id,
      name,
    })),
  };
  return (audience) =>
    AUDIENCE_PARTS.flatMap((part) =>
      audience[part]
        .map((id) => {
          const name = known[part]?.find((each) => each.id === id)?.name;
          return { part, id, name: name ?? t(`audience.unnamed.${part}`) };
        })
        .sort((one, other) => compareNames(one.name, other.name)),
    );
}

/** Gives a function that says an audience in words. It counts people, unless it is told whom to look up. */
export function useAudienceWords(
  mostNames: number,
  memberIds?: string[],
): (audience: Audience) => string {
  const { t } = useTranslation('organization');
  const namedIn = useNames(memberIds ?? []);
  return (audience) => {
    if (!audience) return t('audience.everyone');
    const counted = memberIds ? 0 : audience.memberIds.length;
    const names = namedIn(memberIds ? audience : { ...audience, memberIds: [] }).map(
      ({ name }) => name,
    );
    const words = names.slice(0, mostNames);
    if (names.length > mostNames) words.push(t('picker.more', { count: names.length - mostNames }));
    if (counted > 0) words.push(t('people', { count: counted }));
    return words.length > 0 ? t('audience.only', { names: inAList(words) }) : t('audience.private');
  };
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
