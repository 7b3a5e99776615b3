import type { TopicRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ConversationScreen } from './ConversationScreen';
import { NewTopicScreen } from './NewTopicScreen';
import { TopicScreen } from './TopicScreen';
import { TopicsScreen } from './TopicsScreen';

export const topicScreens: ScreenTable<TopicRoutes> = {
  Topics: { path: 'topics', tab: 'More', component: TopicsScreen },
  NewTopic: { path: 'topics/new', tab: 'More', component: NewTopicScreen },
  Conversation: { path: 'messages/:with', tab: 'More', component: ConversationScreen },
  Topic: { path: 'topics/:id', tab: 'More', component: TopicScreen },
};
