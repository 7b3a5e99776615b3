import type { ReactElement } from 'react';

import { NeedsLine } from '@/features/inbox';
import { ScheduleScreen } from '@/features/schedule/screens/ScheduleScreen';

export function ScheduleTab(): ReactElement {
  return <ScheduleScreen lead={<NeedsLine />} />;
}
