import { instantAt, shiftDate, type Instant, type PlainDate } from '@office/core/common';
import { lt } from 'drizzle-orm';
import { pino } from 'pino';

import { createApp } from '../app';
import { readSettings } from '../cli/settings';
import type { Database } from '../db/database';
import { onlyRow } from '../db/sql';
import { accounts, sessions, startSession } from '../features/auth';
import { notices } from '../features/notices';
import { consoleMailer } from '../mail/console';
import { actorOn, type Actor } from './actor';
import { CAST, emailOf, LEAVER, type DepartmentName, type Name } from './cast';

const UNREAD_DAYS = 2;

interface Setting {
  now: Instant;
  today: PlainDate;
  timeZone: string;
  headCount: number;
  publicUrl: string;
}

/** The real app, with a clock that the story sets. Days count from today. */
export interface Stage extends Setting {
  names: Name[];
  as: Record<Name | typeof LEAVER, Actor>;
  /** Filled in as people join and departments are made. */
  ids: Record<Name | DepartmentName, string>;
  day: (days: number) => PlainDate;
  at: (days: number, time: string) => Instant;
  travelTo: (days: number, time?: string) => void;
  close: () => Promise<void>;
}

export async function openStage(database: Database, setting: Setting): Promise<Stage> {
  const { now, today, timeZone, headCount } = setting;
  const day: Stage['day'] = (days) => shiftDate(today, days);
  const at: Stage['at'] = (days, time) => instantAt({ date: day(days), time }, timeZone);
  let present = Date.parse(now);
  const app = await createApp({
    config: readSettings({}).api,
    database,
    mailer: consoleMailer,
    // Each request takes a second, so that the story keeps its order.
    clock: () => new Date((present += 1000)).toISOString(),
    log: pino({ level: 'error' }),
  });

  const names = (Object.keys(CAST) as Name[]).slice(0, headCount);
  const actors = {} as Stage['as'];
  await database.transaction(async (db) => {
    for (const name of [...names, LEAVER] as const) {
      const account = await db
        .insert(accounts)
        .values({ email: emailOf(name), createdAt: now })
        .returning()
        .then(onlyRow);
      const { token } = await startSession({ db, now }, account.id);
      actors[name] = actorOn((path, init) => app.http.request(path, init), token);
    }
  });

  return {
    ...setting,
    names,
    as: actors,
    ids: {} as Stage['ids'],
    day,
    at,
    travelTo: (days, time = '10:00') => void (present = Date.parse(at(days, time))),
    async close() {
      app.stop();
      await database.transaction(async (db) => {
        await db.delete(sessions);
        await db
          .update(notices)
          .set({ readAt: now, mailAt: null })
          .where(lt(notices.createdAt, at(-UNREAD_DAYS, '00:00')));
      });
    },
  };
}
