import type { Template } from '@office/core/activities';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { invalid } from '../../http/refusal';
import { activityTemplates } from './tables';

export async function replaceTemplates(
  db: Db,
  activityId: string,
  templates: Template[],
): Promise<void> {
  await db.delete(activityTemplates).where(eq(activityTemplates.activityId, activityId));
  if (templates.length === 0) return;
  const written = await db
    .insert(activityTemplates)
    .values(templates.map((template, position) => ({ ...template, activityId, position })))
    .onConflictDoNothing()
    .returning({ id: activityTemplates.id });
  if (written.length < templates.length) {
    throw invalid({
      templates: 'One of these tasks belongs to another activity. Leave its id out.',
    });
  }
}
