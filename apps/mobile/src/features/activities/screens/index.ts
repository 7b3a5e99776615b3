import type { ActivityRoutes, ScreenTable } from '@/navigation/routes';

import { CopyActivityScreen, EditActivityScreen, NewActivityScreen } from './ActivityEditorScreens';
import { ActivityScreen } from './ActivityScreen';
import { CheckInScreen } from './CheckInScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { ParticipantsScreen } from './ParticipantsScreen';

export { ActivitiesScreen } from './ActivitiesScreen';

export const activityScreens: ScreenTable<ActivityRoutes> = {
  NewActivity: NewActivityScreen,
  Activity: ActivityScreen,
  EditActivity: EditActivityScreen,
  CopyActivity: CopyActivityScreen,
  ActivityParticipants: ParticipantsScreen,
  ActivityCheckIn: CheckInScreen,
  ActivityFeedback: FeedbackScreen,
};
