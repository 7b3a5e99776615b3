import type { ScreenTable, SettingsRoutes } from '@/navigation/routes';

import { SettingsScreen } from './SettingsScreen';

export { MoreScreen } from './MoreScreen';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: SettingsScreen,
};
