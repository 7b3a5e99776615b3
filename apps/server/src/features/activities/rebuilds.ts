import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entriesRebuild } from '../threads';
import { searchTextOf } from './computedColumns';
import { activities, activityComments } from './tables';

export const activityRebuilds: Rebuild[] = [
  rebuildOf(activities, 1, (activity) => ({ searchText: searchTextOf(activity) })),
  entriesRebuild(activityComments),
];
