import { blobFolderRebuild } from './db/blobs';
import type { Database } from './db/database';
import { migrate, readMigrations } from './db/migrate';
import type { Rebuild } from './db/rebuild';
import { activityRebuilds } from './features/activities';
import { articleRebuilds } from './features/articles';
import { boardRebuilds } from './features/boards';
import { fileRebuilds } from './features/files';
import { organizationRebuilds } from './features/organization';
import { roomRebuilds } from './features/rooms';
import { scheduleRebuilds } from './features/schedule';
import { topicRebuilds } from './features/topics';

/** They run in this order, after all migrations. */
export const rebuilds: Rebuild[] = [
  ...organizationRebuilds,
  ...roomRebuilds,
  ...scheduleRebuilds,
  ...boardRebuilds,
  ...activityRebuilds,
  ...articleRebuilds,
  ...topicRebuilds,
  ...fileRebuilds,
];

/** All that must follow a database's migrations, or a restore into it. */
export function rebuildsFor(database: Database): Rebuild[] {
  return [blobFolderRebuild(database), ...rebuilds];
}

/** Brings an empty database, or one of an earlier release, up to this release. */
export function upgrade(database: Database): Promise<void> {
  return migrate(database, readMigrations(), rebuildsFor(database));
}
