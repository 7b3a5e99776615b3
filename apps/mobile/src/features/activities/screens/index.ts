import type { ScreenTable } from '@/navigation/screenTable';

import { CopyActivityScreen, EditActivityScreen, NewActivityScreen } from './ActivityEditorScreens';
import { ActivityScreen } from './ActivityScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { ParticipantsScreen } from './ParticipantsScreen';

export { ActivitiesScreen } from './ActivitiesScreen';

export type ActivityRoutes = {
  NewActivity: undefined;
  Activity: { id: string };
  EditActivity: { id: string };
  CopyActivity: { id: string };
  ActivityParticipants: { id: string };
  ActivityFeedback: { id: string };
};

const tab = 'Activities';

export const activityScreens: ScreenTable<ActivityRoutes> = {
  NewActivity: { path: 'activities/new', tab, component: NewActivityScreen },
  Activity: { path: 'activities/:id', tab, component: ActivityScreen },
  EditActivity: { path: 'activities/:id/edit', tab, component: EditActivityScreen },
  CopyActivity: { path: 'activities/:id/copy', tab, component: CopyActivityScreen },
  ActivityParticipants: { path: 'activities/:id/participants', tab, component: ParticipantsScreen },
  ActivityFeedback: { path: 'activities/:id/feedback', tab, component: FeedbackScreen },
};
