import type { ReactElement, ReactNode } from 'react';

import { Loaded } from '@/components';
import { BoardColumnsSlot } from '@/features/boards/components/BoardColumnsSlot';
import { PicturePagerSlot } from '@/features/files/components/PicturePagerSlot';
import { TimeGridSlot } from '@/features/schedule/components/TimeGridSlot';

import type * as DragViews from './dragViews';
import { useLaterCode } from './useLaterCode';
import { useSpareTime } from './useSpareTime';

const BoardColumns: typeof DragViews.BoardColumns = (props) => (
  <Loaded query={useLaterCode('dragViews')}>{(views) => <views.BoardColumns {...props} />}</Loaded>
);

const PicturePager: typeof DragViews.PicturePager = (props) => (
  <Loaded query={useLaterCode('dragViews')}>{(views) => <views.PicturePager {...props} />}</Loaded>
);

const TimeGrid: typeof DragViews.TimeGrid = (props) => (
  <Loaded query={useLaterCode('dragViews')}>{(views) => <views.TimeGrid {...props} />}</Loaded>
);

/**
 * Gives the screens their views that drag. Gesture Handler and Reanimated are a quarter of the
 * app's code, so a browser loads those views after the first screen, ahead of their first use.
 */
export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  useLaterCode('dragViews', useSpareTime(1) > 0);
  return (
    <BoardColumnsSlot.Provider value={BoardColumns}>
      <TimeGridSlot.Provider value={TimeGrid}>
        <PicturePagerSlot.Provider value={PicturePager}>{children}</PicturePagerSlot.Provider>
      </TimeGridSlot.Provider>
    </BoardColumnsSlot.Provider>
  );
}
