import type { ReactElement, ReactNode } from 'react';

import { TextLinkSlot } from '@/components';
import { DoneTick } from '@/features/boards/components/ticks';
import { MakeTaskSlot, NamedLink } from '@/features/links';
import { TaskTickSlot } from '@/features/schedule/components/TaskTickSlot';

import { later } from './later';

const NewTaskDialog = later('screens', (code) => code.NewTaskDialog);

/** Gives the lower layers the components of higher ones, which they may not import. */
export function Slots({ children }: { children: ReactNode }): ReactElement {
  return (
    <TextLinkSlot.Provider value={NamedLink}>
      <MakeTaskSlot.Provider value={NewTaskDialog}>
        <TaskTickSlot.Provider value={DoneTick}>{children}</TaskTickSlot.Provider>
      </MakeTaskSlot.Provider>
    </TextLinkSlot.Provider>
  );
}
