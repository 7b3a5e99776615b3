import type { ScreenTable } from '@/navigation/screenTable';

export { BoardsScreen } from './BoardsScreen';

export type BoardRoutes = Record<never, never>;

export const boardScreens: ScreenTable<BoardRoutes> = {};
