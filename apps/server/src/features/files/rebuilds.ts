import { searchForm } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { files } from './tables';

export const fileRebuilds: Rebuild[] = [
  rebuildOf(files, 2, ({ name }) => ({ searchText: searchForm(name) })),
];
