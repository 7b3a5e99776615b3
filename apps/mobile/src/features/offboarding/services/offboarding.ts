import { offboardingApi } from '@office/core/offboarding';

import { serviceFor } from '@/api/service';

export const offboardingService = serviceFor(offboardingApi);
