import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entriesRebuild } from '../threads';
import { computedColumns } from './computedColumns';
import { scheduleComments, scheduleItems } from './tables';

export const scheduleRebuilds: Rebuild[] = [
  // A cancelled meeting is kept only for its notices, and no search may find it.
  rebuildOf(scheduleItems, 1, (item) => (item.cancelledAt ? {} : computedColumns(item))),
  entriesRebuild(scheduleComments),
];
