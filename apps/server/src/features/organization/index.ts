export { longestStandingAdministrator, requireAdministrator } from './administrators';
export { holdersOf, inAudience } from './audiences';
export { assertDepartments } from './departments';
export { identify } from './identify';
export { getMember, listMembers } from './members';
export {
  deleteOrganization,
  endMembership,
  eraseProfile,
  lockMemberships,
  type OffboardingStep,
} from './offboarding';
export { assertActiveMembers, personOf } from './people';
export { activeColleague, holds, memberTitle, requirePermission } from './policy';
export { organizationRoutes } from './routes';
export { departments, members } from './tables';
