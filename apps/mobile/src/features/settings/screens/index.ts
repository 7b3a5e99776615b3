import type { ScreenTable } from '@/navigation/screenTable';

export { MoreScreen } from './MoreScreen';

export type SettingsRoutes = Record<never, never>;

export const settingsScreens: ScreenTable<SettingsRoutes> = {};
