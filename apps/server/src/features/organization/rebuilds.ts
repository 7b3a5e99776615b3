import { fold } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { foldedNames } from './members';
import { departments, members } from './tables';

export const organizationRebuilds: Rebuild[] = [
  rebuildOf(departments, 1, ({ name }) => ({ searchText: fold(name) })),
  rebuildOf(members, 2, foldedNames),
];
