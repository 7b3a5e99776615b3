import { z } from 'zod';

import type { Endpoint } from '../common';
import { Language } from '../languages';
import { NoticeKind } from '../notices';

const Switch = z.boolean('Use true or false.');

/** A member's switches, the same on all their devices. Each is on until they turn it off. */
export const Settings = z.object({
  /** Notifications before schedule items and on tasks' due dates. */
  reminders: Switch,
  /** Unread notices by e-mail. */
  noticeEmails: Switch,
  /** The day's meetings and what waits for me, before my working day starts. */
  morningEmails: Switch,
  /** Notices as device notifications. */
  pushOptIn: Switch,
  notices: z.record(NoticeKind, Switch),
  /** Of the e-mail that I am sent. The app sets it to the language that it is shown in. */
  language: Language,
  /** `email` is false on a server without SMTP. */
  can: z.object({ email: z.boolean() }),
});
export type Settings = z.infer<typeof Settings>;

export const SettingsEdit = Settings.omit({ can: true })
  .extend({ notices: z.partialRecord(NoticeKind, Switch, 'There is no such kind of notice.') })
  .partial();
export type SettingsEdit = z.infer<typeof SettingsEdit>;

export const settingsApi = {
  get: { method: 'get', path: '/settings', summary: 'Get my switches', reply: Settings },
  edit: {
    method: 'patch',
    path: '/settings',
    summary: 'Turn some of my switches on or off',
    body: SettingsEdit,
    reply: Settings,
  },
} as const satisfies Record<string, Endpoint>;
