import { eq, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { requirePermission } from '../organization';
import { rooms } from './tables';

export function visibleRoom({ orgId }: Bound<Pick<Viewer, 'orgId'>>): SQL {
  return eq(rooms.orgId, orgId);
}

export function assertKeepsRooms(caller: Caller): void {
  requirePermission(caller, 'manage_org');
}
