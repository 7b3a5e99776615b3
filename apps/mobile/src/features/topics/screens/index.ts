import type { ScreenTable, TopicRoutes } from '@/navigation/routes';

import { ConversationScreen } from './ConversationScreen';
import { NewTopicScreen } from './NewTopicScreen';
import { TopicScreen } from './TopicScreen';
import { TopicsScreen } from './TopicsScreen';

export const topicScreens: ScreenTable<TopicRoutes> = {
  Topics: TopicsScreen,
  NewTopic: NewTopicScreen,
  Conversation: ConversationScreen,
  Topic: TopicScreen,
};
