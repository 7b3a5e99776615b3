import type { ComponentType } from 'react';

export type TabName = 'Schedule' | 'Boards' | 'Activities' | 'Articles' | 'More';

/** A feature's screens by route name. Parameters are strings, since they live in the URL. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes]: {
    path: string;
    /** The tab that it belongs to, and that Back leads to when it was opened by its URL. */
    tab: TabName;
    component: ComponentType<{ route: { params: Routes[Name] } }>;
  };
};
