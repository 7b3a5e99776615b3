import { describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const NAMES = [{ name: 'First' }, { name: 'Second' }];

async function made(admin, list, fields) {
  const { id, version } = await admin.post(list, fields);
  return [`${list}/${id}`, version, NAMES];
}

describe.each(
  Object.entries({
    'a department': ({ admin }) => made(admin, '/departments', { name: 'Sales' }),
    'a role': ({ admin }) => made(admin, '/roles', { name: 'Host', permissions: [] }),
    'the organization': async ({ admin }) => [
      '/organization',
      (await admin.get('/me')).organization.version,
      NAMES,
    ],
    'a profile': async ({ admin }) => [
      '/me',
      (await admin.get('/me')).member.version,
      [{ title: 'First' }, { title: 'Second' }],
    ],
    async 'a member’s place'({ admin, hire, roleId }) {
      const path = `/members/${(await hire('Mo')).id}`;
      const edits = ['Editor', 'Organizer'].map((role) => ({ roleId: roleId(role) }));
      return [path, (await admin.get(path)).version, edits];
    },
  }),
)('an edit of %s', (_thing, prepare) => {
  it('is refused with a stale version, unless its values are stored already', async () => {
    const company = await foundCompany(server);
    const { admin } = company;
    const [path, version, [first, second]] = await prepare(company);
    const saved = { ...first, version: version + 1 };

    expect(await admin.patch(path, { ...first, version })).toMatchObject(saved);
    expect(await admin.refusal('PATCH', path, { ...second, version })).toMatchObject({
      status: 409,
      code: 'conflict',
    });
    expect(await admin.patch(path, { ...first, version })).toMatchObject(saved);
    expect(await admin.patch(path, second)).toMatchObject({ ...second, version: version + 2 });
  });
});

it('moves a department among its siblings without needing or raising its version', async () => {
  const { admin, department } = await foundCompany(server);
  await department('Finance');
  const { id, version } = await admin.post('/departments', { name: 'Sales' });

  const moved = await admin.patch(`/departments/${id}`, { sortOrder: 0, version: 0 });

  expect(moved).toMatchObject({ sortOrder: 0, version });
});
