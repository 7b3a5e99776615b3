import type { SettingsRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { SettingsScreen } from './SettingsScreen';

export { MoreScreen } from './MoreScreen';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: { path: 'settings', tab: 'More', component: SettingsScreen },
};
