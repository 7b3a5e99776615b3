import type { ScreenTable } from '@/navigation/screenTable';

export type TopicRoutes = Record<never, never>;

export const topicScreens: ScreenTable<TopicRoutes> = {};
