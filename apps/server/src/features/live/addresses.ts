import { addressesOf, groupsOf, type Audience } from '@office/core/audiences';
import type { Change } from '@office/core/live';

import type { Viewer } from '../../http/context';
import type { NamedWrite } from '../../http/namedWrites';

export const CHANNEL = 'changes';

/** Changes for the streams at some addresses. A message without any closes those streams. */
export interface Message {
  to: string[];
  changes: Change[];
}

/** What travels through NOTIFY. */
export interface Payload {
  cause: NamedWrite | null;
  messages: Message[];
}

const organizationAddress = (orgId: string): string => `o:${orgId}`;

export const sessionAddress = (sessionId: string): string => `s:${sessionId}`;

export function audienceAddresses(audience: Audience, orgId: string): string[] {
  return audience ? addressesOf(audience) : [organizationAddress(orgId)];
}

/** Every address at which a member's stream listens. */
export function streamAddresses(viewer: Viewer, sessionId: string): string[] {
  const own = addressesOf(groupsOf(viewer));
  return [organizationAddress(viewer.orgId), ...own, sessionAddress(sessionId)];
}
