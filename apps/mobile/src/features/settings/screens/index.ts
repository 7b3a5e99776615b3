import type { ScreenTable } from '@/navigation/screenTable';

import { SettingsScreen } from './SettingsScreen';

export { MoreScreen } from './MoreScreen';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: { path: 'settings', tab: 'More', component: SettingsScreen },
};
