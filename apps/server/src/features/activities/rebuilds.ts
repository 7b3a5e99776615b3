import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { searchTextOf } from './computedColumns';
import { activities } from './tables';

export const activityRebuilds: Rebuild[] = [
  rebuildOf(activities, 1, (activity) => ({ searchText: searchTextOf(activity) })),
];
