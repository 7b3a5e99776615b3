import { DAY, MINUTE } from '@office/core/common';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { JOBS } from '../../jobs';
import { clientFor } from '../../testing/client';
import { foundCompany, signIn } from '../../testing/company';
import { pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const INVITE = '/organization/invite-code';
const PNG = pngOf(8, 8).toString('base64');
const soon = {
  startAt: '2027-03-10T09:00:00.000Z',
  endAt: '2027-03-10T10:00:00.000Z',
  timeZone: 'UTC',
};

let company, admin, sales, leaver, colleague;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  sales = await company.department('Sales', { permissions: ['create_board', 'organize_activity'] });
  server.advance(MINUTE);
  leaver = await company.hire('Lena Leaver', { role: 'Editor', department: sales });
  colleague = await company.hire('Cal Colleague', { department: sales });
});

const remove = (query = '') => admin.refusal('DELETE', `/members/${leaver.id}${query}`);
const reinstate = (by = admin) => by.refusal('POST', `/members/${leaver.id}/reinstate`);

async function toldOfLeaver(person) {
  const { items } = await person.get('/inbox');
  return items
    .filter(({ subjectId }) => subjectId === leaver.id)
    .map(({ kind, title }) => [kind, title]);
}

/** Something of each kind, that the leaver owns and the colleague sees. */
async function shareWork() {
  const board = await leaver.post('/boards', { name: 'Pipeline', kind: 'team' });
  await leaver.put(`/boards/${board.id}/shares`, { departmentIds: [sales.id] });
  const task = await leaver.post(`/boards/${board.id}/tasks`, {
    title: 'Call',
    assigneeId: leaver.id,
  });
  const activity = await leaver.post('/activities', {
    ...soon,
    title: 'Offsite',
    description: 'A day out',
    place: 'Lake',
    templates: [{ title: 'Pack', daysBefore: 1 }],
  });
  await leaver.post(`/activities/${activity.id}/signup`);
  const article = await leaver.post('/articles', {
    title: 'Hello',
    type: 'news',
    body: 'Hi',
    status: 'published',
    tags: ['Team'],
  });
  await leaver.post(`/articles/${article.id}/comments`, { text: 'Any questions?' });
  const meeting = await leaver.post('/schedule', {
    ...soon,
    title: 'Review',
    participantIds: [colleague.id],
  });
  const topic = await leaver.post('/topics', { title: 'Lunch', text: 'Where?' });
  return { board, task, activity, article, meeting, topic };
}

/** Something of each kind that only the leaver sees, and a full profile, all marked with a word. */
async function keepToThemselves(word) {
  await leaver.patch('/me', { displayName: word, secondName: word, title: word, office: word });
  await leaver.post('/boards', { name: word, kind: 'personal' });
  await leaver.post('/schedule', { ...soon, title: word });
  await leaver.post('/articles', { title: word, type: 'article', body: word, status: 'draft' });
  return (await leaver.put('/me/photo', { data: PNG })).photoId;
}

function tablesHolding(...texts) {
  return server.services.database.connection(async (db) => {
    const { rows: tables } = await db.execute(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const holding = [];
    for (const { tablename } of tables) {
      const { rows } = await db.execute(
        sql`select from ${sql.identifier(tablename)} as stored where stored::text ~* ${texts.join('|')}`,
      );
      if (rows.length > 0) holding.push(tablename);
    }
    return holding;
  });
}

describe('removing a member', () => {
  it('ends their sessions and streams at once, and refreshes every colleague’s screens', async () => {
    const [theirs, others] = [await server.follow(leaver), await server.follow(colleague)];
    await remove();

    expect(await leaver.refusal('GET', '/me')).toMatchObject({ status: 401 });
    await expect.poll(() => theirs.closed).toBe(true);
    await expect.poll(() => others.changes.map(({ kind }) => kind)).toContain('organization');
    expect(theirs.changes).toEqual([]);
  });

  it('takes them out of every picker, and leaves their content to "Former member"', async () => {
    const { board, task, article, topic } = await shareWork();
    await remove();

    expect((await admin.get('/members?q=lena')).items).toEqual([]);
    expect(await admin.refusal('GET', `/members/${leaver.id}`)).toMatchObject({ status: 404 });
    for (const path of [
      `/boards/${board.id}`,
      `/tasks/${task.id}/events`,
      `/articles/${article.id}`,
      `/articles/${article.id}/comments`,
      `/topics/${topic.id}/posts`,
    ]) {
      const sent = JSON.stringify(await colleague.get(path));
      expect(sent, path).toContain('Former member');
      expect(sent, path).not.toContain('Lena');
    }
    expect(JSON.stringify(await admin.get('/inbox'))).not.toContain('Lena');
  });

  it('names them in the change log, until they delete their account', async () => {
    const logged = async () => (await admin.get('/organization/log')).items[0].member.displayName;
    await remove();
    expect(await logged()).toBe('Lena Leaver');

    await (await signIn(server, leaver.email)).delete('/me');
    expect(await logged()).toBe('Former member');
  });

  it('hands over what it counted, showing nobody anything new, and frees their seats', async () => {
    const { board, activity, meeting } = await shareWork();
    await keepToThemselves('uncounted');
    expect(await admin.get(`/members/${leaver.id}/handover`)).toEqual({
      meetings: 1,
      boards: 1,
      activities: 1,
    });
    await remove();

    expect(await admin.get(`/activities/${activity.id}`)).toMatchObject({
      organizerId: admin.id,
      signupCount: 0,
    });
    for (const path of [`/boards/${board.id}`, `/schedule/${meeting.id}`]) {
      expect(await colleague.get(path)).toMatchObject({ ownerId: colleague.id });
      expect(await admin.refusal('GET', path)).toMatchObject({ status: 404 });
    }
  });

  it('hands over to the chosen successor, who must be another active colleague', async () => {
    const { board, activity } = await shareWork();
    server.advance(MINUTE);
    const successor = await company.hire('Sue', { department: sales });
    const outsider = (await foundCompany(server, 'Elsewhere')).admin;

    for (const { id } of [leaver, outsider]) {
      expect(await remove(`?successorId=${id}`)).toMatchObject({
        status: 400,
        fields: { successorId: expect.any(String) },
      });
    }
    expect((await leaver.get('/me')).member.status).toBe('active');

    await remove(`?successorId=${successor.id}`);
    expect(await colleague.get(`/boards/${board.id}`)).toMatchObject({ ownerId: successor.id });
    expect(await colleague.get(`/activities/${activity.id}`)).toMatchObject({
      organizerId: successor.id,
    });
  });

  it('replaces the invite code', async () => {
    const { inviteCode } = await admin.post(INVITE);
    await remove();

    expect((await admin.get(INVITE)).invite.inviteCode).not.toBe(inviteCode);
    expect(
      await (
        await signIn(server)
      ).refusal('POST', '/organization/join', { inviteCode, displayName: 'Lena' }),
    ).toMatchObject({ status: 400 });
  });

  it.each([
    ['switched off', () => admin.delete(INVITE)],
    ['expired', () => server.advance(15 * DAY)],
  ])('does not revive a code that is %s', async (_how, end) => {
    await end();
    await remove();

    expect(await admin.get(INVITE)).toEqual({ invite: null });
  });

  it('is forbidden to members, and unknown to other organizations', async () => {
    const outsider = (await foundCompany(server, 'Elsewhere')).admin;

    for (const [person, status] of [
      [colleague, 403],
      [outsider, 404],
    ]) {
      expect(await person.refusal('DELETE', `/members/${leaver.id}`)).toMatchObject({ status });
      expect(await person.refusal('GET', `/members/${leaver.id}/handover`)).toMatchObject({
        status,
      });
      expect(await reinstate(person)).toMatchObject({ status });
    }
    await remove();
    expect(await colleague.refusal('GET', '/former-members')).toMatchObject({ status: 403 });
    expect((await outsider.get('/former-members')).items).toEqual([]);
  });
});

describe('a removed member', () => {
  it('gets back in only by being reinstated, with the role for joiners', async () => {
    await remove();
    const again = await signIn(server, leaver.email);
    const { inviteCode } = await admin.post(INVITE);

    expect(await again.get('/me')).toMatchObject({ member: null, organization: null });
    expect(
      await again.refusal('POST', '/organization/join', { inviteCode, displayName: 'Lena' }),
    ).toMatchObject({ status: 409, code: 'removed' });
    expect((await admin.get('/former-members?q=LENA')).items).toEqual([
      {
        id: leaver.id,
        displayName: 'Lena Leaver',
        email: leaver.email,
        removedAt: server.now,
        hasLeft: false,
      },
    ]);

    expect(await Promise.all([reinstate(), reinstate()])).toEqual([
      { status: 200 },
      { status: 200 },
    ]);
    expect((await again.get('/me')).member).toMatchObject({
      id: leaver.id,
      departmentName: 'Sales',
      roleName: 'Member',
    });
    expect((await admin.get('/former-members')).items).toEqual([]);
  });

  it('can’t be reinstated once they have joined elsewhere', async () => {
    await remove();
    await (
      await signIn(server, leaver.email)
    ).post('/organization', { name: 'Mine', displayName: 'Lena' });

    expect(await reinstate()).toMatchObject({ status: 409, code: 'joined_elsewhere' });
  });

  it('ends up in one organization when joining elsewhere and being reinstated cross', async () => {
    await remove();
    const again = await signIn(server, leaver.email);
    const { inviteCode } = await (await foundCompany(server, 'Elsewhere')).admin.post(INVITE);
    const replies = await Promise.all([
      again.refusal('POST', '/organization/join', { inviteCode, displayName: 'Lena' }),
      reinstate(),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('leaving', () => {
  async function leave(person = leaver) {
    return clientFor(server.send, (await person.post('/me/departure')).token);
  }

  it('hands over as a removal does, tells the administrators and keeps the account', async () => {
    const { board } = await shareWork();
    const again = await leave();

    expect(await leaver.refusal('GET', '/me')).toMatchObject({ code: 'unauthenticated' });
    expect(await again.get('/me')).toMatchObject({
      account: { email: leaver.email },
      member: null,
    });
    expect(await colleague.get(`/boards/${board.id}`)).toMatchObject({ ownerId: colleague.id });
    expect(await toldOfLeaver(admin)).toEqual([['member_left', 'Former member']]);
    await again.post('/organization', { name: 'Mine', displayName: 'Lena' });
  });

  it('lets them return by a new code as the same member, and by nobody else’s choice', async () => {
    const { article } = await shareWork();
    const again = await leave();
    expect(await reinstate()).toMatchObject({ status: 409, code: 'left' });

    const { inviteCode } = await admin.post(INVITE);
    await again.post('/organization/join', { inviteCode, displayName: 'Lena Back' });

    expect((await again.get('/me')).member).toMatchObject({
      id: leaver.id,
      roleName: 'Member',
      departmentId: null,
    });
    expect((await admin.get(`/articles/${article.id}`)).author.displayName).toBe('Lena Back');
    expect(await toldOfLeaver(admin)).toEqual([['member_joined', 'Lena Back']]);

    await remove();
    expect(await reinstate()).toEqual({ status: 200 });
  });

  it('is refused to the last administrator, and takes the organization along with its only member', async () => {
    expect(await admin.refusal('POST', '/me/departure')).toMatchObject({
      code: 'last_administrator',
    });

    const founder = (await foundCompany(server, 'Numbat')).admin;
    expect(await (await leave(founder)).get('/me')).toMatchObject({ organization: null });
    await JOBS.clearDeletedOrganizations(server.services);
    expect(await tablesHolding('Numbat')).toEqual([]);
  });

  it('keeps one of two administrators who leave at once', async () => {
    const second = await company.hire('Second', { role: 'Administrator' });
    const replies = await Promise.all(
      [admin, second].map((person) => person.refusal('POST', '/me/departure')),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('deleting an account', () => {
  it('tells every administrator, and the successor of each thing that they inherit', async () => {
    const newer = await company.hire('Newer Admin', { role: 'Administrator' });
    await leaver.post('/boards', { name: 'Unshared', kind: 'project' });
    await leaver.post('/activities', { ...soon, title: 'Offsite' });
    await leaver.post('/schedule', { ...soon, title: 'Review', participantIds: [admin.id] });
    await leaver.delete('/me');

    for (const person of [admin, newer]) {
      expect(await toldOfLeaver(person)).toEqual([['account_deleted', 'Former member']]);
    }
    expect(await toldOfLeaver(colleague)).toEqual([]);
    const { items } = await admin.get('/inbox');
    const inherited = items.filter(({ kind }) => kind.endsWith('_handed_over'));
    expect(inherited.map(({ title }) => title).sort()).toEqual(['Offsite', 'Review', 'Unshared']);
  });

  it('hands over to the longest-standing administrator, and erases what nobody else sees', async () => {
    await company.hire('Newer Admin', { role: 'Administrator' });
    const { board, activity, article } = await shareWork();
    const photoId = await keepToThemselves('quokka');
    expect(await leaver.get('/me/departure')).toMatchObject({
      outcome: 'handover',
      successor: { id: admin.id },
      handover: { meetings: 1, boards: 1, activities: 1 },
    });
    expect(await tablesHolding('quokka')).toEqual(
      expect.arrayContaining(['members', 'boards', 'articles', 'schedule_items']),
    );

    await leaver.delete('/me');

    expect(await tablesHolding('quokka', leaver.email, photoId)).toEqual([]);
    expect(await colleague.get(`/activities/${activity.id}`)).toMatchObject({
      organizerId: admin.id,
    });
    expect(await colleague.get(`/boards/${board.id}`)).toMatchObject({ ownerId: colleague.id });
    expect(await colleague.get(`/articles/${article.id}`)).toMatchObject({
      author: { displayName: 'Former member' },
    });
    expect(await leaver.refusal('GET', '/me')).toMatchObject({ status: 401 });
    expect(await reinstate()).toMatchObject({ status: 409, code: 'account_deleted' });
  });

  it('erases as much after a removal', async () => {
    const photoId = await keepToThemselves('wombat');
    await remove();
    const again = await signIn(server, leaver.email);
    expect(await again.get('/me/departure')).toEqual({ outcome: 'no_organization' });
    await again.delete('/me');

    expect(await tablesHolding('wombat', leaver.email, photoId)).toEqual([]);
    expect((await admin.get('/former-members')).items).toEqual([]);
  });

  it('takes the whole organization along with its only member', async () => {
    const work = await shareWork();
    const { organization } = await admin.get('/me');
    expect(await admin.get('/me/departure')).toEqual({ outcome: 'last_administrator' });
    for (const { id } of [leaver, colleague]) await admin.delete(`/members/${id}`);
    expect(await admin.get('/me/departure')).toEqual({ outcome: 'only_member' });

    await admin.delete('/me');
    await JOBS.clearDeletedOrganizations(server.services);

    const ids = [organization, admin, leaver, sales, ...Object.values(work)].map(({ id }) => id);
    expect(await tablesHolding(...ids, admin.email)).toEqual([]);
  });
});
