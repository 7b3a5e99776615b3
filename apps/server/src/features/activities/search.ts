import { titleLine } from '../../db/searchIndex';
import { instantText } from '../../db/sql';
import { nearness } from '../matching';
import type { Search } from '../subjects';
import { visibleActivity } from './policy';
import { activities } from './tables';

export const activitySearch: Search = (searcher) => ({
  table: activities,
  visible: visibleActivity(searcher),
  titles: [{ subjectId: activities.id, folded: titleLine(activities.searchText) }],
  texts: [{ subjectId: activities.id, folded: activities.searchText }],
  recency: nearness(activities.startAt, activities.endAt, searcher),
  body: activities.description,
  place: activities.place,
  date: instantText(activities.startAt),
});
