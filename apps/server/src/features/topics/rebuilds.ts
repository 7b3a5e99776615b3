import { searchForm } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entriesRebuild } from '../threads';
import { topicPosts, topics } from './tables';

export const topicRebuilds: Rebuild[] = [
  rebuildOf(topics, 1, ({ title }) => ({ searchText: searchForm(title) })),
  entriesRebuild(topicPosts),
];
