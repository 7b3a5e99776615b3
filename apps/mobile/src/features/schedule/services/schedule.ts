import { scheduleApi } from '@office/core/schedule';

import { serviceFor } from '@/api/service';

export const scheduleService = serviceFor(scheduleApi);
