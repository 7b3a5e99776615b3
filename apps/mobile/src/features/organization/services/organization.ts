import { departmentsApi, membersApi, membershipApi } from '@office/core/organization';

import { serviceFor } from '@/api/service';

export const membershipService = serviceFor(membershipApi);
export const membersService = serviceFor(membersApi);
export const departmentsService = serviceFor(departmentsApi);
