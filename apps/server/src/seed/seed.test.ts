import { expect, it } from 'vitest';

import { seedCompany, SIGN_INS } from '.';
import { signIn } from '../testing/company';
import { serveForTests, START } from '../testing/server';

const server = serveForTests();

const ALSO_FOR = {
  Administrator: ['/imports/calendar', '/invitations?q=otto', '/former-members'],
  'Team lead': ['/boards?q=backlog'],
};

it('makes a company in which each role finds something in every module', async () => {
  await seedCompany(server.services.database, {
    now: START,
    timeZone: 'Pacific/Auckland',
    volume: { members: 60, seed: 1 },
  });

  for (const { email, role } of SIGN_INS) {
    const person = await signIn(server, email);
    expect((await person.get('/me')).member.roleName).toBe(role);
    expect((await person.get('/members?limit=100')).items).toHaveLength(60);
    for (const list of [
      `/schedule?from=${START}&to=2027-03-08T00:00:00Z`,
      '/boards',
      '/activities',
      '/articles?q=年会',
      '/topics',
      '/inbox',
      ...(ALSO_FOR[role] ?? []),
    ]) {
      expect((await person.get(list)).items, list).not.toEqual([]);
    }
  }
});
