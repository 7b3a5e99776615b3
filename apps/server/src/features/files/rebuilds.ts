import { searchForm } from '@office/core/common';

import { rebuildOf } from '../../db/rebuild';
import { files } from './tables';

export const fileRebuilds = [rebuildOf(files, 2, ({ name }) => ({ searchText: searchForm(name) }))];
