import { inboxApi } from '@office/core/inbox';

import { serviceFor } from '@/api/service';

export const inboxService = serviceFor(inboxApi);
