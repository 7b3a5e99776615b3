import { linksApi } from '@office/core/links';

import { route, type Route } from '../../http/route';
import { subjectOf, type Subject } from '../subjects';
import { listLinks } from './links';
import { proposeMeeting } from './meetings';
import { getOrigins, listNewReaders } from './origins';

export const linkRoutes = (subjects: Subject[]): Route[] => [
  route(linksApi.list, (context, { query }) =>
    listLinks(context, subjectOf(subjects, query.kind), query.id),
  ),
  route(linksApi.origins, (context, { query }) => getOrigins(context, subjects, query)),
  route(linksApi.newReaders, (context, { query }) => listNewReaders(context, subjects, query)),
  route(linksApi.meeting, (context, { query }) =>
    proposeMeeting(context, subjectOf(subjects, query.kind), query.id),
  ),
];
