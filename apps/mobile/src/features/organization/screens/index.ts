import type { OrganizationRoutes, ScreenTable } from '@/navigation/routes';

import { ChangeLogScreen } from './ChangeLogScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { FirstStepsScreen } from './FirstStepsScreen';
import { FormerMembersScreen } from './FormerMembersScreen';
import { InvitationsScreen } from './InvitationsScreen';
import { MemberScreen } from './MemberScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { RolesScreen } from './RolesScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const organizationScreens: ScreenTable<OrganizationRoutes> = {
  Organization: OrganizationScreen,
  Member: MemberScreen,
  EditMyProfile: ProfileEditorScreen,
  Departments: DepartmentsScreen,
  Roles: RolesScreen,
  Invitations: InvitationsScreen,
  FirstSteps: FirstStepsScreen,
  Welcome: WelcomeScreen,
  FormerMembers: FormerMembersScreen,
  ChangeLog: ChangeLogScreen,
};
