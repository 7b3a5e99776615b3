import { fold } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entriesRebuild } from '../threads';
import { boards, taskComments, tasks } from './tables';

export const boardRebuilds: Rebuild[] = [
  rebuildOf(boards, 1, ({ name }) => ({ sortName: fold(name) })),
  rebuildOf(tasks, 1, ({ title }) => ({ searchText: fold(title) })),
  entriesRebuild(taskComments),
];
