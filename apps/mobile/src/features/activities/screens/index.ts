import type { ActivityRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { CopyActivityScreen, EditActivityScreen, NewActivityScreen } from './ActivityEditorScreens';
import { ActivityScreen } from './ActivityScreen';
import { CheckInScreen } from './CheckInScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { ParticipantsScreen } from './ParticipantsScreen';

export { ActivitiesScreen } from './ActivitiesScreen';

const tab = 'Activities';

export const activityScreens: ScreenTable<ActivityRoutes> = {
  NewActivity: { path: 'activities/new', tab, component: NewActivityScreen },
  Activity: { path: 'activities/:id', tab, component: ActivityScreen },
  EditActivity: { path: 'activities/:id/edit', tab, component: EditActivityScreen },
  CopyActivity: { path: 'activities/:id/copy', tab, component: CopyActivityScreen },
  ActivityParticipants: { path: 'activities/:id/participants', tab, component: ParticipantsScreen },
  ActivityCheckIn: { path: 'activities/:id/check-in', tab, component: CheckInScreen },
  ActivityFeedback: { path: 'activities/:id/feedback', tab, component: FeedbackScreen },
};
