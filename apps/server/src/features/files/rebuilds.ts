import { fold } from '@office/core/common';

import { rebuildOf } from '../../db/rebuild';
import { files } from './tables';

export const fileRebuilds = [rebuildOf(files, 1, ({ name }) => ({ searchText: fold(name) }))];
