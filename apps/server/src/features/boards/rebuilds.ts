import { searchForm } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entriesRebuild } from '../threads';
import { taskSearchText } from './search';
import { boards, taskComments, tasks } from './tables';

export const boardRebuilds: Rebuild[] = [
  rebuildOf(boards, 1, ({ name }) => ({ sortName: searchForm(name) })),
  rebuildOf(tasks, 1, (task) => ({ searchText: taskSearchText(task) })),
  entriesRebuild(taskComments),
];
