import { ADDRESS_PREFIXES, type AudiencePart } from '@office/core/audiences';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Db } from '../../db/database';
import type { Subject } from './subject';

/** Takes one id out of the subjects' audiences. One that names nobody else stays limited. */
export async function dropFromAudiences(
  db: Db,
  subjects: Subject[],
  part: AudiencePart,
  id: string,
): Promise<void> {
  const address = sql`${ADDRESS_PREFIXES[part] + id}::text`;
  for (const column of subjects.flatMap(({ audienceColumns = [] }) => audienceColumns)) {
    await db.execute(sql`
      update ${column.table}
      set ${sql.identifier(toSnakeCase(column.name))} = array_remove(${column}, ${address})
      where ${column} @> array[${address}]`);
  }
}
