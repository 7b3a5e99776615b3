import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BoardColumnsSlot } from '@/features/boards/components/BoardColumnsSlot';
import { TimeGridSlot } from '@/features/schedule/components/TimeGridSlot';

import { BoardColumns, TimeGrid } from './dragViews';

/** Gives the screens their views that drag. */
export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <BoardColumnsSlot.Provider value={BoardColumns}>
        <TimeGridSlot.Provider value={TimeGrid}>{children}</TimeGridSlot.Provider>
      </BoardColumnsSlot.Provider>
    </GestureHandlerRootView>
  );
}
