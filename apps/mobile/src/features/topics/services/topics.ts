import { topicsApi } from '@office/core/topics';

import { serviceFor } from '@/api/service';

export const topicsService = serviceFor(topicsApi);
