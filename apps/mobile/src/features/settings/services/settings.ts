import { membershipApi } from '@office/core/organization';
import { settingsApi } from '@office/core/settings';

import { serviceFor } from '@/api/service';

export const settingsService = serviceFor(settingsApi);
export const emailService = serviceFor({
  requestCode: membershipApi.requestEmailChange,
  change: membershipApi.changeEmail,
});
