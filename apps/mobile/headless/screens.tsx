import { activityThread, type ActivityDetail } from '@office/core/activities';
import { articleThread, type Article } from '@office/core/articles';
import type { ThreadKind } from '@office/core/threads';
import { topicThread, type Topic } from '@office/core/topics';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useActivities, useActivity, useSignupStep } from '@/features/activities/hooks/activities';
import {
  useArticle,
  useArticles,
  useConfirmArticle,
  useMarkRead,
  useOverview,
} from '@/features/articles/hooks/articles';
import { useConfirmations } from '@/features/articles/hooks/confirmations';
import { useReactions } from '@/features/articles/hooks/reactions';
import { useTags } from '@/features/articles/hooks/tags';
import { useBoard, useBoards, useFirstBoardsAhead } from '@/features/boards/hooks/boards';
import { useAddTask } from '@/features/boards/hooks/tasks';
import { useNeeds } from '@/features/inbox/hooks/needs';
import { useMonthLoading } from '@/features/schedule/hooks/calendarEvents';
import { useClashingItems } from '@/features/schedule/hooks/clashes';
import { useAddEntry, type ThreadRef } from '@/features/threads/hooks/entries';
import { usePlace } from '@/features/threads/hooks/place';
import { useReadMark } from '@/features/topics/hooks/readMark';
import { useTopic, useTopics } from '@/features/topics/hooks/topics';

import type { ScreenName, View } from './types';

// Each of these calls the hooks that the real screen calls, and draws nothing. The `crowd-counts`
// drill fails when one no longer makes the requests that its screen makes in Chromium.

const POSTS_IN_VIEW = 6;

export const OnView = createContext<(view: View) => void>(() => undefined);

function useView(data: unknown, act?: View['act']): null {
  const onView = use(OnView);
  useEffect(() => onView({ data, act }));
  return null;
}

function useThread(kind: ThreadKind, subjectId: string): ThreadRef {
  return useMemo(() => ({ kind, subjectId }), [kind, subjectId]);
}

function ActivityShown({ activity }: { activity: ActivityDetail }): ReactNode {
  const { mutateAsync } = useSignupStep(activity.id);
  usePlace(useThread(activityThread, activity.id), {});
  useClashingItems(activity);
  return useView(activity, () => mutateAsync('signUp'));
}

function ConfirmationsShown({ id }: { id: string }): ReactNode {
  useConfirmations(id);
  return null;
}

function ArticleShown({ article }: { article: Article }): ReactNode {
  const { id } = article;
  const { mutateAsync } = useConfirmArticle();
  useMarkRead(article);
  useReactions(id);
  usePlace(useThread(articleThread, id), {});
  useView(article, () => mutateAsync(article));
  return article.can.seeConfirmations && <ConfirmationsShown id={id} />;
}

/** Its reader stays at the end, and so reads each post as it comes. */
function TopicShown({ topic }: { topic: Topic }): ReactNode {
  const thread = useThread(topicThread, topic.id);
  const [number] = useState(topic.lastNumber);
  const { entries, inView, setInView } = usePlace(thread, { number });
  const { mutateAsync } = useAddEntry(thread);
  const last = entries?.at(-1)?.number;
  useEffect(() => {
    if (last) setInView({ first: Math.max(1, last - POSTS_IN_VIEW), last, lastWhole: last });
  }, [last, setInView]);
  useReadMark(topic, inView);
  return useView(entries, (text) => mutateAsync({ id: randomUUID(), text }));
}

export const screens: Record<ScreenName, (props: { id: string }) => ReactNode> = {
  Schedule() {
    const [now] = useState(() => new Date().toISOString());
    useNeeds();
    return useView(useMonthLoading(now.slice(0, 10), now).data);
  },
  Activities() {
    useActivities('unrated');
    return useView(useActivities('upcoming').data);
  },
  Activity({ id }) {
    const { data } = useActivity(id);
    return data && <ActivityShown activity={data} />;
  },
  Articles() {
    useOverview();
    useTags({ q: '' });
    return useView(useArticles({}).data);
  },
  Article({ id }) {
    const { data } = useArticle(id);
    return data && <ArticleShown article={data} />;
  },
  Boards() {
    const boards = useBoards({ archived: false });
    useFirstBoardsAhead(boards);
    return useView(boards.data);
  },
  Board({ id }) {
    const { mutateAsync } = useAddTask();
    return useView(useBoard(id).data, (title) =>
      mutateAsync({ id: randomUUID(), boardId: id, title }),
    );
  },
  Topics: () => useView(useTopics({ view: 'all' }).data),
  Topic({ id }) {
    const { data } = useTopic(id);
    return data && <TopicShown topic={data} />;
  },
};
