import type { BoardRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ArchiveScreen } from './ArchiveScreen';
import { BoardReportScreen } from './BoardReportScreen';
import { BoardScreen } from './BoardScreen';
import { BoardSettingsScreen } from './BoardSettingsScreen';
import { BoardTaskScreen } from './BoardTaskScreen';
import { HistoryScreen } from './HistoryScreen';

export { BoardsScreen } from './BoardsScreen';

export const boardScreens: ScreenTable<BoardRoutes> = {
  Board: { path: 'boards/:id', tab: 'Boards', component: BoardScreen },
  BoardSettings: { path: 'boards/:id/settings', tab: 'Boards', component: BoardSettingsScreen },
  BoardReport: { path: 'boards/:id/report', tab: 'Boards', component: BoardReportScreen },
  BoardArchive: { path: 'boards/:id/archive', tab: 'Boards', component: ArchiveScreen },
  Task: { path: 'tasks/:id', tab: 'Boards', component: BoardTaskScreen },
  TaskHistory: { path: 'tasks/:id/history', tab: 'Boards', component: HistoryScreen },
};
