export { MembersField } from './components/MembersField';
export { MemberSheet } from './components/MemberSheet';
export { MembershipProvider, useMembership } from './components/MembershipProvider';
export { useDepartments } from './hooks/departments';
export { useMembers } from './hooks/members';
export { useMe, useMembershipIfAny } from './hooks/membership';
