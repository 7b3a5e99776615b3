import { fold } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { rooms } from './tables';

export const roomRebuilds: Rebuild[] = [
  rebuildOf(rooms, 1, ({ name }) => ({ sortName: fold(name) })),
];
