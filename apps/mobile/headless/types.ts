export type ScreenName =
  | 'Schedule'
  | 'Activities'
  | 'Activity'
  | 'Articles'
  | 'Article'
  | 'Boards'
  | 'Board'
  | 'Topics'
  | 'Topic';

/** What the screen in front has loaded, and its main action. */
export interface View {
  data: unknown;
  act?: (text: string) => Promise<unknown>;
}

export interface HeadlessApp {
  /** Puts a screen in front. Those behind it stay mounted, as in the app. */
  open: (screen: ScreenName, id?: string) => void;
  view: () => View | undefined;
  isIdle: () => boolean;
  /** It knows that something in view is out of date, and has yet to reload it. */
  isBehind: () => boolean;
  isOnline: () => boolean;
  close: () => void;
}

export interface Launch {
  server: string;
  token: string;
  onRequest: (method: string, path: string) => void;
  onStreamOpen: () => void;
}
