import { activitiesApi } from '@office/core/activities';

import { serviceFor } from '@/api/service';

export const activitiesService = serviceFor(activitiesApi);
