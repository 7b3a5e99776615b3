import type { ActivityDetail } from '@office/core/activities';
import { titledSearchForm } from '@office/core/common';

export type Wording = Pick<ActivityDetail, 'title' | 'place' | 'description'>;

export function searchTextOf({ title, place, description }: Wording): string {
  return titledSearchForm(title, place, description);
}
