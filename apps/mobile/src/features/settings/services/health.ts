import { healthApi } from '@office/core/health';

import { serviceFor } from '@/api/service';

export const healthService = serviceFor(healthApi);
