import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { vi } from 'vitest';

import { DatabaseUnavailable } from '../db/database';
import { accounts } from '../features/auth';
import { members } from '../features/organization';

/** Writes many copies of a member straight into the database. Gives their ids. */
export function addCrowd(server, model, length) {
  return server.services.database.connection(async (db) => {
    const [member] = await db.select().from(members).where(eq(members.id, model.id));
    const ids = Array.from({ length }, () => randomUUID());
    await db
      .insert(accounts)
      .values(ids.map((id) => ({ id, email: `${id}@acme.test`, createdAt: server.now })));
    await db.insert(members).values(ids.map((id) => ({ ...member, id, userId: id })));
    return ids;
  });
}

/** Sends a request, of which the server gets no further than its first transaction. */
export async function cutShort(server, person, method, path, body?) {
  const { database } = server.services;
  const { transaction } = database;
  // An upload is admitted in one transaction, and stored in another.
  let left = ArrayBuffer.isView(body) ? 2 : 1;
  const crashing = vi.spyOn(database, 'transaction').mockImplementation(async (work) => {
    if (left-- === 0) throw new DatabaseUnavailable('crashed');
    return transaction(work);
  });
  await person.refusal(method, path, body).finally(() => crashing.mockRestore());
}
