export {
  longestStandingAdministrator,
  notifyAdministrators,
  requireAdministrator,
} from './administrators';
export {
  assertAudience,
  audienceFilter,
  eachMember,
  holdersIn,
  holdersOf,
  idsIn,
  inAudience,
  membersIn,
  peopleOnlyIn,
  type AnyMember,
} from './audiences';
export { clearDeletedOrganizations, deleteOrganization } from './deleteOrganization';
export { readDepartmentPaths } from './departmentPaths';
export { assertDepartments } from './departments';
export { callerFields, identify } from './identify';
export { mailInvitations } from './invitationMail';
export { invitePeople, OBSTACLES, readObstacles, type Invitee } from './invitePeople';
export { getMember, listMembers } from './members';
export { endMembership, eraseProfile, lockMemberships, type OffboardingStep } from './offboarding';
export { INVITED_AT_ONCE, storePendingInvitations } from './pendingInvitations';
export { assertActiveMembers, membersWhere, peopleOf, personOf } from './people';
export { activeColleague, holds, isActive, requirePermission } from './policy';
export { organizationRebuilds } from './rebuilds';
export { listRoles } from './roles';
export { organizationRoutes } from './routes';
export { departmentSearch, matchingNames, searchedNames } from './search';
export { memberSubject } from './subject';
export { departments, members } from './tables';
