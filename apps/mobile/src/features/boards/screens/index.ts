import type { BoardRoutes, ScreenTable } from '@/navigation/routes';

import { ArchiveScreen } from './ArchiveScreen';
import { BoardReportScreen } from './BoardReportScreen';
import { BoardScreen } from './BoardScreen';
import { BoardSettingsScreen } from './BoardSettingsScreen';
import { BoardTaskScreen } from './BoardTaskScreen';
import { HistoryScreen } from './HistoryScreen';

export { BoardsScreen } from './BoardsScreen';

export const boardScreens: ScreenTable<BoardRoutes> = {
  Board: BoardScreen,
  BoardSettings: BoardSettingsScreen,
  BoardReport: BoardReportScreen,
  BoardArchive: ArchiveScreen,
  Task: BoardTaskScreen,
  TaskHistory: HistoryScreen,
};
