import { settingsApi } from '@office/core/settings';

import { serviceFor } from '@/api/service';

export const settingsService = serviceFor(settingsApi);
