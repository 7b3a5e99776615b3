import type { ReactElement } from 'react';

import { LoadedScreen } from '@/components/screen';
import type { ScreenProps } from '@/navigation/routes';

import { useConversationId } from '../hooks/topics';
import { TopicScreen } from './TopicScreen';

/** The private topic that I have with some people, found by who they are. */
export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  return (
    <LoadedScreen query={useConversationId(route.params.with.split(','))}>
      {(id) => <TopicScreen route={{ params: { id } }} />}
    </LoadedScreen>
  );
}
