export { copy } from './clipboard';
export { AbsenceWarning } from './components/AbsenceBanners';
export { AdministrationRows } from './components/AdministrationRows';
export { AdministrationScreen } from './components/AdministrationScreen';
export { AudienceField } from './components/AudienceField';
export { AudienceLine } from './components/AudienceLine';
export { ChosenChips } from './components/ChosenChips';
export { ColleaguePicker } from './components/ColleaguePicker';
export { DepartmentsField } from './components/DepartmentsField';
export { DepartmentSheet } from './components/DepartmentSheet';
export { FirstSteps } from './components/FirstSteps';
export { MemberField } from './components/MemberField';
export { MembersField } from './components/MembersField';
export { ColleagueSheet, MemberSheet } from './components/MemberSheet';
export {
  MembershipProvider,
  useHolds,
  useIsAdministrator,
  useMembership,
} from './components/MembershipProvider';
export { MyDepartmentChip } from './components/MyDepartmentChip';
export { NoMailBanner } from './components/NoMailBanner';
export { UnplacedBanner } from './components/UnplacedBanner';
export { useDepartments, useStructure } from './hooks/departments';
export { useInvite } from './hooks/invite';
export { forgetInviteLink, useInviteLinks, useOtherInviter } from './hooks/inviteLink';
export { UNPLACED, useMember } from './hooks/members';
export { useLandingOnWelcome, useMe, useMembershipIfAny } from './hooks/membership';
export { membersService } from './services/organization';
