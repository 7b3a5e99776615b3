import type { OrganizationRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ChangeLogScreen } from './ChangeLogScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { FormerMembersScreen } from './FormerMembersScreen';
import { MemberScreen } from './MemberScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { RolesScreen } from './RolesScreen';

export { JoinScreen } from './JoinScreen';

export const organizationScreens: ScreenTable<OrganizationRoutes> = {
  Organization: { path: 'organization', tab: 'More', component: OrganizationScreen },
  Member: { path: 'members/:id', tab: 'More', component: MemberScreen },
  EditMyProfile: { path: 'profile', tab: 'More', component: ProfileEditorScreen },
  Departments: { path: 'organization/departments', tab: 'More', component: DepartmentsScreen },
  Roles: { path: 'organization/roles', tab: 'More', component: RolesScreen },
  FormerMembers: { path: 'organization/former', tab: 'More', component: FormerMembersScreen },
  ChangeLog: { path: 'organization/log', tab: 'More', component: ChangeLogScreen },
};
