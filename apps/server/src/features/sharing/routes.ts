import { audiencesApi } from '@office/core/audiences';

import { route, type Route } from '../../http/route';
import type { Subject } from '../subjects';
import { previewAudience } from './widening';

export const sharingRoutes = (subjects: Subject[]): Route[] => [
  route(audiencesApi.preview, (context, { body }) => previewAudience(context, subjects, body)),
];
