import { wallClockAt, type Instant } from '@office/core/common';
import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { CAST, emailOf, type Name } from './cast';
import { growCompany, type Volume } from './history';
import { openStage } from './stage';
import { stageActivities } from './story/activities';
import { stageArticles } from './story/articles';
import { stageBoards } from './story/boards';
import { stageImports } from './story/imports';
import { stageOrganization } from './story/organization';
import { stageSchedule } from './story/schedule';
import { stageTopics } from './story/topics';

const ONE_OF_EACH_ROLE: Name[] = ['Ada', 'Ben', 'Chloe', 'Diego', 'Emma'];

/** Whom to sign in as. */
export const SIGN_INS = ONE_OF_EACH_ROLE.map((name) => ({
  role: CAST[name].role,
  email: emailOf(name),
}));

interface SeedOptions {
  now?: Instant;
  timeZone?: string;
  /** What the links in its texts start with. */
  publicUrl?: string;
  /** Grows the company past its cast, with years of content in proportion. */
  volume?: Volume;
}

/**
 * Fills a migrated, empty database with a lived-in company around today. Its story is played
 * through the API, so it obeys every rule; only the volume behind it is written in bulk.
 */
export async function seedCompany(
  database: Database,
  {
    now = new Date().toISOString(),
    timeZone = 'UTC',
    publicUrl = 'http://localhost:3000',
    volume,
  }: SeedOptions = {},
): Promise<void> {
  const today = wallClockAt(now, timeZone).date;
  const stage = await openStage(database, {
    now,
    today,
    timeZone,
    publicUrl,
    headCount: volume?.members ?? Infinity,
  });
  for (const scene of [
    stageOrganization,
    stageSchedule,
    stageBoards,
    stageActivities,
    stageArticles,
    stageTopics,
    stageImports,
  ]) {
    await scene(stage);
  }
  await stage.close();
  if (volume) await database.transaction((db) => growCompany({ db, now }, volume));
  await database.connection((db) => db.execute(sql`vacuum analyze`));
}
