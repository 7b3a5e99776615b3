import { departmentsApi, membersApi, membershipApi, rolesApi } from '@office/core/organization';

import { exclusively, route, type Route } from '../../http/route';
import { createDepartment, listDepartments } from './departments';
import { editMember, getMember, listMembers } from './members';
import { createInvite, foundOrganization, getMe, joinOrganization } from './membership';
import { listRoles } from './roles';

export const organizationRoutes: Route[] = [
  route(membershipApi.me, getMe),
  route(membershipApi.found, (context, { body }) => foundOrganization(context, body)),
  route(membershipApi.join, (context, { body }) => joinOrganization(context, body)),
  route(membershipApi.createInvite, createInvite),
  route(rolesApi.list, listRoles),
  route(departmentsApi.list, listDepartments),
  route(membersApi.list, (context, { query }) => listMembers(context, query)),
  route(membersApi.get, (context, { params }) => getMember(context, params.id)),
  ...exclusively([
    route(departmentsApi.create, (context, { body }) => createDepartment(context, body)),
    route(membersApi.edit, (context, { params, body }) => editMember(context, params.id, body)),
  ]),
];
