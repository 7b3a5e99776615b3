import {
  departmentsApi,
  invitationsApi,
  inviteApi,
  logApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';

import { exclusively, route, type Route } from '../../http/route';
import { requestAddressChange } from '../auth';
import { withPicture } from '../pictures';
import type { Subject } from '../subjects';
import { listLog } from './changeLog';
import { createDepartment, deleteDepartment, editDepartment } from './departments';
import { listDepartments } from './getDepartments';
import { listFormerMembers, reinstateMember } from './formerMembers';
import {
  listInvitations,
  remindInvitee,
  remindInvitees,
  summarizeInvitations,
  withdrawInvitations,
} from './invitations';
import { createInvitation } from './invitePeople';
import { createInvite, endInvite, getInvite } from './invites';
import { checkInviteCode, joinOrganization } from './joining';
import { getMember, listMembers } from './members';
import { foundOrganization, getMe, editOrganization } from './membership';
import { assignMembers, editMember } from './placement';
import { changeEmail, editProfile, servePhoto, setPhoto } from './profile';
import { createRole, deleteRole, editRole, listRoles } from './roles';

export const organizationRoutes = (subjects: Subject[]): Route[] => [
  route(membershipApi.me, getMe),
  route(membershipApi.found, (context, { body }) => foundOrganization(context, body)),
  route(membershipApi.join, (context, { body }) => joinOrganization(context, body)),
  route(membershipApi.requestEmailChange, (context, { body }) =>
    requestAddressChange(context, body.email),
  ),
  route(inviteApi.get, getInvite),
  route(inviteApi.check, (context, { body }) => checkInviteCode(context, body.inviteCode)),
  route(invitationsApi.list, (context, { query }) => listInvitations(context, query)),
  route(invitationsApi.summary, summarizeInvitations),
  route(logApi.list, (context, { query }) => listLog(context, query)),
  route(rolesApi.list, listRoles),
  route(departmentsApi.list, listDepartments),
  route(membersApi.list, (context, { query }) => listMembers(context, query)),
  route(membersApi.get, (context, { params }) => getMember(context, params.id)),
  route(membersApi.listFormer, (context, { query }) => listFormerMembers(context, query)),
  route(membersApi.editProfile, (context, { body }) => editProfile(context, body)),
  route(membersApi.setPhoto, ({ caller }, { body }) =>
    Promise.resolve(withPicture(caller, body, setPhoto)),
  ),
  route(membersApi.removePhoto, (context) => setPhoto(context, null)),
  route(membersApi.photo, (context, { params }) => servePhoto(context, params.id, params.photoId)),
  ...exclusively([
    route(membershipApi.edit, (context, { body }) => editOrganization(context, body)),
    route(membershipApi.changeEmail, (context, { body }) => changeEmail(context, body)),
    route(inviteApi.create, createInvite),
    route(inviteApi.end, endInvite),
    route(invitationsApi.create, (context, { body }) => createInvitation(context, body)),
    route(invitationsApi.remind, (context, { params }) => remindInvitee(context, params.id)),
    route(invitationsApi.remindAll, remindInvitees),
    route(invitationsApi.withdraw, (context, { params }) =>
      withdrawInvitations(context, params.id),
    ),
    route(invitationsApi.withdrawAll, (context) => withdrawInvitations(context)),
    route(rolesApi.create, (context, { body }) => createRole(context, body)),
    route(rolesApi.edit, (context, { params, body }) => editRole(context, params.id, body)),
    route(rolesApi.remove, (context, { params, query }) =>
      deleteRole(context, subjects, params.id, query.replacementId),
    ),
    route(departmentsApi.create, (context, { body }) => createDepartment(context, body)),
    route(departmentsApi.edit, (context, { params, body }) =>
      editDepartment(context, params.id, body),
    ),
    route(departmentsApi.remove, (context, { params }) =>
      deleteDepartment(context, subjects, params.id),
    ),
    route(membersApi.assign, (context, { body }) => assignMembers(context, subjects, body)),
    route(membersApi.edit, (context, { params, body }) =>
      editMember(context, subjects, params.id, body),
    ),
    route(membersApi.reinstate, (context, { params }) => reinstateMember(context, params.id)),
  ]),
];
