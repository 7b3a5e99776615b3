import type { ReactElement, ReactNode } from 'react';

import { BoardColumnsSlot } from '@/features/boards/components/BoardColumnsSlot';
import { PicturePagerSlot } from '@/features/files/components/PicturePagerSlot';
import { TimeGridSlot } from '@/features/schedule/components/TimeGridSlot';
import { useSpareTime } from '@/hooks/useSpareTime';

import { later } from './later';
import { useLaterCode } from './useLaterCode';

const BoardColumns = later('dragViews', (code) => code.BoardColumns);
const PicturePager = later('dragViews', (code) => code.PicturePager);
const TimeGrid = later('dragViews', (code) => code.TimeGrid);

/**
 * Gives the screens their views that drag. Gesture Handler and Reanimated are a quarter of the
 * app's code, so a browser loads those views after the first screen, ahead of their first use.
 */
export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  useLaterCode('dragViews', useSpareTime(2) === 2);
  return (
    <BoardColumnsSlot.Provider value={BoardColumns}>
      <TimeGridSlot.Provider value={TimeGrid}>
        <PicturePagerSlot.Provider value={PicturePager}>{children}</PicturePagerSlot.Provider>
      </TimeGridSlot.Provider>
    </BoardColumnsSlot.Provider>
  );
}
