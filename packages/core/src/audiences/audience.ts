import { z } from 'zod';

import { Id, idList } from '../common';

/** The most departments, roles or members that one audience names. */
export const AUDIENCE_LIMIT = 500;

/** Anyone who matches one of these. Departments are exact, and three empty lists are nobody. */
export const LimitedAudience = z.object({
  departmentIds: z.array(Id),
  roleIds: z.array(Id),
  memberIds: z.array(Id),
});
export type LimitedAudience = z.infer<typeof LimitedAudience>;

/** Who may see a thing. Everyone is null and never an empty list, so a mistake lets nobody in. */
export const Audience = LimitedAudience.nullable();
export type Audience = z.infer<typeof Audience>;

export const EVERYONE = null;

export const AUDIENCE_PARTS = LimitedAudience.keyof().options;
export type AudiencePart = keyof LimitedAudience;

const chosenIds = idList(AUDIENCE_LIMIT).default([]);

/** An audience as a request names it. A list that is left out is empty. */
export const ChosenAudience = z
  .strictObject(
    { departmentIds: chosenIds, roleIds: chosenIds, memberIds: chosenIds },
    'Name departments, roles or members, or give null for everyone.',
  )
  .nullable();

/** What decides which audiences a member is in. */
export interface Placed {
  memberId: string;
  departmentId: string | null;
  roleId: string;
}

export function buildAudience(idsOf: (part: AudiencePart) => string[]): LimitedAudience {
  return {
    departmentIds: idsOf('departmentIds'),
    roleIds: idsOf('roleIds'),
    memberIds: idsOf('memberIds'),
  };
}

/** Whoever any of these names. Its lists are sorted, so that equal audiences are equal values. */
export function limitedTo(...named: Partial<LimitedAudience>[]): LimitedAudience {
  return buildAudience((part) => [...new Set(named.flatMap((each) => each[part] ?? []))].sort());
}

export function withMembers(audience: Audience, memberIds: string[]): Audience {
  return audience && limitedTo(audience, { memberIds });
}

/** A member is in every audience that shares one of these ids. */
export function groupsOf({ memberId, departmentId, roleId }: Placed): LimitedAudience {
  const departmentIds = departmentId ? [departmentId] : [];
  return { departmentIds, roleIds: [roleId], memberIds: [memberId] };
}

export function isInAudience(audience: Audience, member: Placed): boolean {
  const own = groupsOf(member);
  return (
    audience === EVERYONE ||
    AUDIENCE_PARTS.some((part) => own[part].some((id) => audience[part].includes(id)))
  );
}
