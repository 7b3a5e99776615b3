import { authApi } from '@office/core/auth';

import { serviceFor } from '@/api/service';

export const signInService = serviceFor(authApi);
