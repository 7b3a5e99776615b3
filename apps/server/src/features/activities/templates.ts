import { randomUUID } from 'node:crypto';

import type { NewTemplate, Template } from '@office/core/activities';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { invalid } from '../../http/refusal';
import { activityTemplates } from './tables';

/** A template sent without an id is the stored one of its title, if any, so its ticks are kept. */
export function withIds(sent: NewTemplate[], stored: Template[]): Template[] {
  const claimed = new Set(sent.map(({ id }) => id));
  return sent.map((template) => {
    const namesake = stored.find(({ id, title }) => title === template.title && !claimed.has(id));
    const id = template.id ?? namesake?.id ?? randomUUID();
    claimed.add(id);
    return { ...template, id };
  });
}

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
