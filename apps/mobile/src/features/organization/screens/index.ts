import type { OrganizationRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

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

export { JoinScreen } from './JoinScreen';

export const organizationScreens: ScreenTable<OrganizationRoutes> = {
  Organization: { path: 'organization', tab: 'More', component: OrganizationScreen },
  Member: { path: 'members/:id', tab: 'More', component: MemberScreen },
  EditMyProfile: { path: 'profile', tab: 'More', component: ProfileEditorScreen },
  Departments: { path: 'organization/departments', tab: 'More', component: DepartmentsScreen },
  Roles: { path: 'organization/roles', tab: 'More', component: RolesScreen },
  Invitations: { path: 'organization/invitations', tab: 'More', component: InvitationsScreen },
  FirstSteps: { path: 'organization/first-steps', tab: 'More', component: FirstStepsScreen },
  Welcome: { path: 'welcome', tab: 'Schedule', component: WelcomeScreen },
  FormerMembers: { path: 'organization/former', tab: 'More', component: FormerMembersScreen },
  ChangeLog: { path: 'organization/log', tab: 'More', component: ChangeLogScreen },
};
