import type { ScreenTable } from '@/navigation/screenTable';

import { ArchiveScreen } from './ArchiveScreen';
import { BoardReportScreen } from './BoardReportScreen';
import { BoardScreen } from './BoardScreen';
import { BoardSettingsScreen } from './BoardSettingsScreen';
import { HistoryScreen } from './HistoryScreen';
import { BoardTaskScreen } from './BoardTaskScreen';

export { BoardsScreen } from './BoardsScreen';

export type BoardRoutes = {
  Board: { id: string };
  BoardSettings: { id: string };
  BoardReport: { id: string };
  BoardArchive: { id: string };
  /** `entry` is a comment to open at, and `edit` the field that is being edited. */
  Task: { id: string; entry?: string; edit?: string };
  TaskHistory: { id: string };
};

export const boardScreens: ScreenTable<BoardRoutes> = {
  Board: { path: 'boards/:id', tab: 'Boards', component: BoardScreen },
  BoardSettings: { path: 'boards/:id/settings', tab: 'Boards', component: BoardSettingsScreen },
  BoardReport: { path: 'boards/:id/report', tab: 'Boards', component: BoardReportScreen },
  BoardArchive: { path: 'boards/:id/archive', tab: 'Boards', component: ArchiveScreen },
  Task: { path: 'tasks/:id', tab: 'Boards', component: BoardTaskScreen },
  TaskHistory: { path: 'tasks/:id/history', tab: 'Boards', component: HistoryScreen },
};
