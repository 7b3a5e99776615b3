import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { blobStoreOf } from '../../db/blobs';
import { migrate, readMigrations } from '../../db/migrate';
import { blankForTest, rowsOf } from '../../testing/migrations';
import { upgrade } from '../../upgrade';

it('moves the largest picture of release 0.1.0 out of its row, whole and counted', async () => {
  const [database, content] = [await blankForTest(), randomBytes(750 * 1024)];
  await migrate(database, readMigrations().slice(0, 1));
  await rowsOf(
    database,
    String.raw`with founded as (insert into organizations (name, created_at) values ('Acme', now()) returning id)
     insert into pictures (org_id, subject_kind, subject_id, media_type, content, created_at)
     select id, 'article', id, 'image/png', '\x${content.toString('hex')}', now() from founded`,
  );
  await upgrade(database);

  const [{ id, end }] = await rowsOf(
    database,
    'select blob_id as id, size::int as end from pictures join storage_totals using (org_id)',
  );
  const moved = await buffer(blobStoreOf(database).read(id, { start: 0, end }));
  expect(moved.equals(content)).toBe(true);
});
