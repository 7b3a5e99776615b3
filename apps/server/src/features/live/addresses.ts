import type { Change } from '@office/core/live';

export const CHANNEL = 'changes';

/** Everyone who matches any one of these. */
export interface Audience {
  orgId?: string;
  departmentIds?: readonly string[];
  roleIds?: readonly string[];
  memberIds?: readonly string[];
  sessionIds?: readonly string[];
}

/** What travels through NOTIFY. Without a change, it closes the streams that it reaches. */
export interface Message {
  to: string[];
  change?: Change;
}

/** Clients choose some ids, so each address says what kind of thing it names. */
export function addressesOf({
  orgId,
  departmentIds = [],
  roleIds = [],
  memberIds = [],
  sessionIds = [],
}: Audience): string[] {
  const addresses = [
    ...(orgId ? [`o:${orgId}`] : []),
    ...departmentIds.map((id) => `d:${id}`),
    ...roleIds.map((id) => `r:${id}`),
    ...memberIds.map((id) => `m:${id}`),
    ...sessionIds.map((id) => `s:${id}`),
  ];
  return [...new Set(addresses)];
}
