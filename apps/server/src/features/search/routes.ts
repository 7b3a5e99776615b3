import { searchApi } from '@office/core/search';

import { route, type Route } from '../../http/route';
import type { Subject } from '../subjects';
import { searchAmong } from './search';
import { searchablesOf } from './searchables';

export function searchRoutes(subjects: Subject[]): Route[] {
  const searchables = searchablesOf(subjects);
  const searchAll = searchAmong(searchables);
  const byKind = new Map(searchables.map((one) => [one.kind, searchAmong([one])]));
  return [
    route(searchApi.search, (context, { query }) =>
      ((query.kind && byKind.get(query.kind)) ?? searchAll)(context, query),
    ),
  ];
}
