import type { Permission } from '@office/core/organization';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import type { Membership } from '../hooks/membership';

const Current = createContext<Membership | null>(null);

/** Keeps the last membership, since screens render once more as a session ends. */
export function MembershipProvider({
  membership,
  children,
}: {
  membership: Membership | null;
  children: ReactNode;
}): ReactElement {
  const [last, setLast] = useState(membership);
  if (membership && membership !== last) setLast(membership);
  return <Current value={membership ?? last}>{children}</Current>;
}

/** The signed-in member, their organization and their permissions, on any workspace screen. */
export function useMembership(): Membership {
  const membership = use(Current);
  if (!membership) throw new Error('useMembership is for screens inside the workspace');
  return membership;
}

export function useHolds(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}

export function useIsAdministrator(): boolean {
  return useHolds('manage_org');
}
