import { articlesApi } from '@office/core/articles';
import { audiencesApi } from '@office/core/audiences';
import { boardsApi } from '@office/core/boards';
import {
  departmentsApi,
  invitationsApi,
  inviteApi,
  logApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';
import { availabilityApi, scheduleApi } from '@office/core/schedule';

import { serviceFor } from '@/api/service';

export const membershipService = serviceFor(membershipApi);
export const inviteService = serviceFor(inviteApi);
export const invitationsService = serviceFor(invitationsApi);
export const membersService = serviceFor(membersApi);
export const departmentsService = serviceFor(departmentsApi);
export const rolesService = serviceFor(rolesApi);
export const audiencesService = serviceFor(audiencesApi);
export const logService = serviceFor(logApi);
export const absencesService = serviceFor({ list: availabilityApi.absences });
export const firstDayService = serviceFor({
  occurrences: scheduleApi.occurrences,
  boards: boardsApi.list,
  articles: articlesApi.list,
});
