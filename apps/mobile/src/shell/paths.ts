import type { FeatureRoutes, TabName } from '@/navigation/routes';

export const tabs = [
  { name: 'Schedule', path: '', icon: 'calendar' },
  { name: 'Boards', path: 'boards', icon: 'albums' },
  { name: 'Activities', path: 'activities', icon: 'ticket' },
  { name: 'Articles', path: 'articles', icon: 'newspaper' },
  { name: 'More', path: 'more', icon: 'menu' },
] as const;

interface Place {
  path: string;
  /** The tab that it belongs to, and that Back leads to when it was opened by its URL. */
  tab: TabName;
}

export const paths: Record<keyof FeatureRoutes, Place> = {
  ScheduleSearch: { path: 'schedule/search', tab: 'Schedule' },
  TeamSchedule: { path: 'schedule/team', tab: 'Schedule' },
  NewScheduleItem: { path: 'schedule/new', tab: 'Schedule' },
  ScheduleItem: { path: 'schedule/:id', tab: 'Schedule' },
  EditScheduleItem: { path: 'schedule/:id/edit', tab: 'Schedule' },
  DuplicateScheduleItem: { path: 'schedule/:id/duplicate', tab: 'Schedule' },
  Absence: { path: 'schedule/:id/absence', tab: 'Schedule' },
  Rooms: { path: 'rooms', tab: 'More' },

  Board: { path: 'boards/:id', tab: 'Boards' },
  BoardSettings: { path: 'boards/:id/settings', tab: 'Boards' },
  BoardReport: { path: 'boards/:id/report', tab: 'Boards' },
  BoardArchive: { path: 'boards/:id/archive', tab: 'Boards' },
  Task: { path: 'tasks/:id', tab: 'Boards' },
  TaskHistory: { path: 'tasks/:id/history', tab: 'Boards' },

  NewActivity: { path: 'activities/new', tab: 'Activities' },
  Activity: { path: 'activities/:id', tab: 'Activities' },
  EditActivity: { path: 'activities/:id/edit', tab: 'Activities' },
  CopyActivity: { path: 'activities/:id/copy', tab: 'Activities' },
  ActivityParticipants: { path: 'activities/:id/participants', tab: 'Activities' },
  ActivityCheckIn: { path: 'activities/:id/check-in', tab: 'Activities' },
  ActivityFeedback: { path: 'activities/:id/feedback', tab: 'Activities' },

  NewArticle: { path: 'articles/new', tab: 'Articles' },
  Tags: { path: 'articles/tags', tab: 'Articles' },
  Article: { path: 'articles/:id', tab: 'Articles' },
  EditArticle: { path: 'articles/:id/edit', tab: 'Articles' },
  Revisions: { path: 'articles/:id/revisions', tab: 'Articles' },
  Confirmations: { path: 'articles/:id/confirmations', tab: 'Articles' },

  Topics: { path: 'topics', tab: 'More' },
  NewTopic: { path: 'topics/new', tab: 'More' },
  Conversation: { path: 'messages/:with', tab: 'More' },
  Topic: { path: 'topics/:id', tab: 'More' },

  Organization: { path: 'organization', tab: 'More' },
  Member: { path: 'members/:id', tab: 'More' },
  EditMyProfile: { path: 'profile', tab: 'More' },
  Departments: { path: 'organization/departments', tab: 'More' },
  Roles: { path: 'organization/roles', tab: 'More' },
  Invitations: { path: 'organization/invitations', tab: 'More' },
  FirstSteps: { path: 'organization/first-steps', tab: 'More' },
  Welcome: { path: 'welcome', tab: 'Schedule' },
  FormerMembers: { path: 'organization/former', tab: 'More' },
  ChangeLog: { path: 'organization/log', tab: 'More' },

  RemoveMember: { path: 'members/:id/remove', tab: 'More' },
  ImportPeople: { path: 'organization/import', tab: 'More' },
  ImportCalendar: { path: 'schedule/import', tab: 'Schedule' },
  ImportBoard: { path: 'boards/import', tab: 'Boards' },
  Search: { path: 'search', tab: 'More' },
  Inbox: { path: 'inbox', tab: 'More' },
  Settings: { path: 'settings', tab: 'More' },
};

/** These tabs are drawn in spare time, in this order, so that a first tap only has to show them. */
export const DRAWN_AHEAD = ['Boards', 'Activities', 'Articles'] as const;
