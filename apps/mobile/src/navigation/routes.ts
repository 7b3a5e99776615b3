import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabName = 'Schedule' | 'Boards' | 'Activities' | 'Articles' | 'More';

// Parameters are strings, since they live in the URL.

export type ScheduleRoutes = {
  ScheduleSearch: undefined;
  TeamSchedule: { date?: string } | undefined;
  /** `participantId` may hold several ids, separated by commas. `about` names a subject to meet on. */
  NewScheduleItem:
    | {
        date?: string;
        time?: string;
        minutes?: string;
        participantId?: string;
        roomId?: string;
        aboutKind?: string;
        aboutId?: string;
      }
    | undefined;
  ScheduleItem: { id: string; occurrence?: string; entry?: string };
  /** Without an extent it edits the whole item, and only returns to the occurrence. */
  EditScheduleItem: { id: string; occurrence?: string; extent?: string };
  DuplicateScheduleItem: { id: string; occurrence?: string };
  Absence: { id: string; occurrence?: string };
  Rooms: undefined;
};

export type BoardRoutes = {
  /** The others are its filter, each a list separated by commas. */
  Board: { id: string; owner?: string; label?: string; due?: string };
  BoardSettings: { id: string };
  BoardReport: { id: string };
  BoardArchive: { id: string };
  /** `entry` is a comment to open at, and `edit` the field that is being edited. */
  Task: { id: string; entry?: string; edit?: string };
  TaskHistory: { id: string };
};

export type ActivityRoutes = {
  NewActivity: undefined;
  Activity: { id: string; entry?: string };
  EditActivity: { id: string };
  CopyActivity: { id: string };
  ActivityParticipants: { id: string };
  ActivityCheckIn: { id: string };
  ActivityFeedback: { id: string };
};

export type ArticleRoutes = {
  /** It gains an `id` when the draft is first saved, so that a reload finds it. */
  NewArticle: { id?: string; as?: 'mustRead' } | undefined;
  /** `heading` is the anchor of a heading to open at, and `match` a search to open at. */
  Article: { id: string; entry?: string; heading?: string; match?: string };
  EditArticle: { id: string };
  Revisions: { id: string };
  Confirmations: { id: string };
  Tags: undefined;
};

export type TopicRoutes = {
  Topics: undefined;
  NewTopic: undefined;
  /** `with` holds the ids of its other people, separated by commas. */
  Conversation: { with: string };
  Topic: { id: string; entry?: string };
};

export type OrganizationRoutes = {
  Organization: { department?: string } | undefined;
  Member: { id: string };
  EditMyProfile: undefined;
  Departments: undefined;
  Roles: undefined;
  Invitations: undefined;
  FirstSteps: undefined;
  Welcome: undefined;
  FormerMembers: undefined;
  ChangeLog: undefined;
};

export type OffboardingRoutes = { RemoveMember: { id: string } };

export type ImportRoutes = {
  ImportPeople: undefined;
  ImportCalendar: undefined;
  ImportBoard: undefined;
};

export type InboxRoutes = { Inbox: undefined };

export type SearchRoutes = { Search: { q?: string; kind?: string } | undefined };

export type SettingsRoutes = { Settings: undefined };

export type FeatureRoutes = ScheduleRoutes &
  BoardRoutes &
  ActivityRoutes &
  ArticleRoutes &
  TopicRoutes &
  OrganizationRoutes &
  OffboardingRoutes &
  ImportRoutes &
  InboxRoutes &
  SearchRoutes &
  SettingsRoutes;

export type TabRoutes = Record<Exclude<TabName, 'Schedule' | 'Boards'>, undefined> & {
  Schedule: { date?: string } | undefined;
  Boards: { view?: string } | undefined;
};

export type Routes = FeatureRoutes & {
  SignIn: undefined;
  Opening: undefined;
  Join: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
};

/** A feature's screens by route name. */
export type ScreenTable<Params> = {
  [Name in keyof Params]: ComponentType<{ route: { params: Params[Name] } }>;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: Pick<RouteProp<Routes, Name>, 'params'>;
}

/** The id of the thing that a screen shows, if it is about one. */
export function idOf(route: { params?: object } | undefined): string | undefined {
  const { id }: { id?: string } = { ...route?.params };
  return id;
}
