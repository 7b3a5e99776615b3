import { audiencesApi } from '@office/core/audiences';
import {
  departmentsApi,
  inviteApi,
  logApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';
import { availabilityApi } from '@office/core/schedule';

import { serviceFor } from '@/api/service';

export const membershipService = serviceFor(membershipApi);
export const inviteService = serviceFor(inviteApi);
export const membersService = serviceFor(membersApi);
export const departmentsService = serviceFor(departmentsApi);
export const rolesService = serviceFor(rolesApi);
export const audiencesService = serviceFor(audiencesApi);
export const logService = serviceFor(logApi);
export const absencesService = serviceFor({ list: availabilityApi.absences });
