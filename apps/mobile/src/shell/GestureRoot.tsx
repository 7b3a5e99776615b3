import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BoardColumnsSlot } from '@/features/boards/components/BoardColumnsSlot';
import { PicturePagerSlot } from '@/features/files/components/PicturePagerSlot';
import { TimeGridSlot } from '@/features/schedule/components/TimeGridSlot';

import { BoardColumns, PicturePager, TimeGrid } from './dragViews';

/** Gives the screens their views that drag. */
export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <BoardColumnsSlot.Provider value={BoardColumns}>
        <TimeGridSlot.Provider value={TimeGrid}>
          <PicturePagerSlot.Provider value={PicturePager}>{children}</PicturePagerSlot.Provider>
        </TimeGridSlot.Provider>
      </BoardColumnsSlot.Provider>
    </GestureHandlerRootView>
  );
}
