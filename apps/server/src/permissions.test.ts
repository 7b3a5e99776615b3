import { beforeAll, expect, it } from 'vitest';

import { createApp } from './app';
import { clientFor } from './testing/client';
import { heldToContracts } from './testing/contracts';
import { pngOf } from './testing/pictures';
import { serveForTests } from './testing/server';
import { buildWorld } from './testing/world';

const OK = 'success';
const INSIDERS = ['owner', 'admin', 'lead', 'organizer', 'editor', 'member'];

const each = (people, outcome) => Object.fromEntries(people.map((name) => [name, outcome]));
// `removed` holds the session that removal ended; `returned` is the same person, signed in again.
const withAccount = (outcome) => ({
  ...each([...INSIDERS, 'returned', 'outsider'], outcome),
  removed: 401,
  nobody: 401,
});
const anybody = (outcome) => ({ ...withAccount(outcome), removed: outcome, nobody: outcome });
const only = (allowed, others = 403) => ({
  ...withAccount(others),
  ...each(allowed, OK),
  returned: 403,
  outsider: undefined,
});

const MEMBERS = only(INSIDERS);
const ADMIN = only(['admin']);
const OWNER = only(['owner']);
const OWNER_OR_ADMIN = only(['owner', 'admin']);
const ORGANIZERS = only(['owner', 'admin', 'organizer']);
const EDITORS = only(['owner', 'admin', 'editor']);
const PRIVATE = only(['owner'], 404);

const PIXEL = pngOf(1, 1).toString('base64');
const SOON = { startAt: '2027-03-10T09:00:00Z', endAt: '2027-03-10T10:00:00Z' };
const MARCH = 'from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z';
const ARTICLE = { title: 'New', type: 'news', body: 'Body', status: 'published' };
const UNKNOWN_PASSKEY = {
  id: 'AA',
  rawId: 'AA',
  type: 'public-key',
  response: { clientDataJSON: '', authenticatorData: '', signature: '', attestationObject: '' },
};

// prettier-ignore
const TABLE = [
  ['GET /health', anybody(OK)],
  ['GET /health/mail', ADMIN],
  ['POST /auth/email-code', anybody(OK), { email: 'new@acme.test' }],
  ['POST /auth/email-code/verify', anybody(400), { email: 'new@acme.test', code: '000000' }],
  ['POST /auth/email-link/verify', anybody(400), { email: 'new@acme.test', secret: 'A'.repeat(43) }],
  ['POST /auth/passkey/challenge', anybody(OK)],
  ['POST /auth/passkey/verify', anybody(400), UNKNOWN_PASSKEY],
  ['POST /auth/passkeys/challenge', withAccount(OK)],
  ['POST /auth/passkeys', withAccount(400), { name: 'Key', credential: UNKNOWN_PASSKEY }],
  ['GET /auth/passkeys', withAccount(OK)],
  ['DELETE /auth/passkeys/{owner}', withAccount(404)],
  ['DELETE /auth/session', withAccount(OK)],
  ['POST /auth/session/revoke', anybody(OK), { tokenHash: '0'.repeat(64) }],
  ['DELETE /auth/sessions', withAccount(OK)],
  ['GET /events', MEMBERS],

  ['GET /me', withAccount(OK)],
  ['GET /me/departure', withAccount(OK)],
  ['DELETE /me', { ...withAccount(OK), admin: 409 }],
  ['POST /me/departure', { ...MEMBERS, admin: 409 }],
  ['POST /me/email-code', MEMBERS, { email: 'new@acme.test' }],
  ['PUT /me/email', { ...only([], 400), outsider: 400 }, { email: 'new@acme.test', code: '000000' }],
  ['PATCH /me', MEMBERS, { title: 'New' }],
  ['PUT /me/photo', MEMBERS, { data: PIXEL }],
  ['DELETE /me/photo', MEMBERS],
  ['POST /organization', { ...withAccount(409), returned: OK }, { name: 'New', displayName: 'New' }],
  ['POST /organization/join', withAccount(400), { inviteCode: '00000000', displayName: 'New' }],
  ['PATCH /organization', ADMIN, { name: 'New' }],
  ['GET /organization/invite-code', ADMIN],
  ['POST /organization/invite-code', ADMIN],
  ['POST /organization/invite-code/check', withAccount(400), { inviteCode: '00000000' }],
  ['DELETE /organization/invite-code', ADMIN],
  ['GET /organization/log', ADMIN],
  ['GET /invitations', ADMIN],
  ['GET /invitations/summary', ADMIN],
  ['POST /invitations', { ...ADMIN, outsider: 400 }, { email: 'new@acme.test', roleId: '{role}' }],
  ['POST /invitations/{invitation}/reminder', { ...ADMIN, admin: 409 }],
  ['POST /invitations/reminder', ADMIN],
  ['DELETE /invitations/{invitation}', ADMIN],
  ['DELETE /invitations', ADMIN],
  ['POST /imports/people', ADMIN, 'new@acme.test'],
  ['GET /roles', MEMBERS],
  ['POST /roles', ADMIN, { name: 'New', permissions: [] }],
  ['PATCH /roles/{role}', ADMIN, { permissions: ['manage_org'] }],
  ['DELETE /roles/{role}', ADMIN],
  ['GET /departments', MEMBERS],
  ['POST /departments', { ...ADMIN, outsider: 400 }, { name: 'New', parentId: '{department}' }],
  ['PATCH /departments/{department}', ADMIN, { permissions: ['moderate'] }],
  ['DELETE /departments/{emptyDepartment}', ADMIN],
  ['GET /members', MEMBERS],
  ['GET /members?departmentId={department}&nested=true', MEMBERS],
  ['PATCH /members', { ...ADMIN, outsider: 400 }, { memberIds: ['{member}'], departmentId: null }],
  ['GET /members/{owner}', MEMBERS],
  ['GET /members/{removed}', only([], 404)],
  ['GET /members/{owner}/photos/{photo}', MEMBERS],
  ['PATCH /members/{member}', ADMIN, { roleId: '{role}' }],
  ['GET /members/{owner}/handover', ADMIN],
  ['DELETE /members/{owner}', ADMIN],
  ['GET /former-members', ADMIN],
  ['POST /members/{removed}/reinstate', ADMIN],

  [`GET /schedule?${MARCH}`, MEMBERS],
  ['GET /schedule/search?q=e', MEMBERS],
  ['GET /schedule/locations', MEMBERS],
  ['POST /schedule', { ...MEMBERS, outsider: 400 }, { title: 'New', ...SOON, participantIds: ['{member}'] }],
  ['GET /schedule/{item}', MEMBERS],
  ['GET /schedule/{privateItem}', PRIVATE],
  ['PATCH /schedule/{item}', OWNER, { title: 'New' }],
  ['DELETE /schedule/{item}', OWNER],
  ['DELETE /schedule/{privateItem}', PRIVATE],
  ['POST /schedule/{occurrence}/revert', OWNER],
  ['PATCH /schedule/{item}/participation', { ...MEMBERS, owner: 403 }, { answer: 'no' }],
  [`GET /availability?memberIds={owner}&${MARCH}`, { ...MEMBERS, outsider: 400 }],
  ['POST /availability/check', { ...MEMBERS, outsider: 400 }, { from: SOON.startAt, to: SOON.endAt, participantIds: ['{owner}'] }],
  [`GET /schedule/occurrences?${MARCH}`, MEMBERS],
  ['POST /schedule/declines', { ...MEMBERS, owner: 403, outsider: 400 }, { meetings: [{ itemId: '{item}' }] }],
  [`GET /availability/team?${MARCH}`, MEMBERS],
  [`GET /availability/team?departmentId={department}&${MARCH}`, MEMBERS],
  ['GET /absences?date=2027-03-03', MEMBERS],
  ['GET /schedule/{privateItem}/comments', PRIVATE],
  ['GET /schedule/{privateItem}/comments/mentionable', PRIVATE],
  ['POST /schedule/{item}/comments', MEMBERS, { text: 'New' }],
  ['PATCH /schedule-comments/{itemComment}', OWNER, { text: 'New' }],
  ['PUT /schedule-comments/{itemComment}/reactions', MEMBERS, { reaction: 'like' }],
  ['DELETE /schedule-comments/{itemComment}', OWNER_OR_ADMIN],
  ['GET /rooms', MEMBERS],
  ['POST /rooms', ADMIN, { name: 'New' }],
  ['PATCH /rooms/{room}', ADMIN, { retired: true }],
  ['POST /rooms/check', MEMBERS, { startAt: '2027-03-01T09:00:00Z', endAt: SOON.endAt }],
  [`GET /room-bookings?${MARCH}`, MEMBERS],
  ['DELETE /room-bookings/{booking}', ADMIN],

  ['GET /boards', MEMBERS],
  ['POST /boards', only(['owner', 'admin', 'lead']), { name: 'New', kind: 'team' }],
  ['POST /boards', MEMBERS, { name: 'New', kind: 'personal' }],
  ['GET /boards/{board}', MEMBERS],
  ['GET /boards/{privateBoard}', PRIVATE],
  ['PATCH /boards/{board}', OWNER, { name: 'New' }],
  ['DELETE /boards/{board}', OWNER],
  ['PUT /boards/{board}/shares', OWNER, { departmentIds: [] }],
  ['GET /boards/{privateBoard}/members', PRIVATE],
  ['GET /boards/{privateBoard}/done-by-week', PRIVATE],
  ['GET /boards/{privateBoard}/archive', PRIVATE],
  ['POST /boards/{board}/columns', OWNER, { name: 'New' }],
  ['PATCH /boards/{board}/columns/{column}', OWNER, { name: 'New' }],
  ['DELETE /boards/{board}/columns/{doneColumn}', OWNER],
  ['POST /boards/{board}/columns/{doneColumn}/archive', MEMBERS],
  ['POST /boards/{privateBoard}/copy', PRIVATE, { name: 'New', kind: 'personal' }],
  ['POST /boards/{board}/labels', MEMBERS, { name: 'New' }],
  ['PATCH /boards/{board}/labels/{label}', OWNER, { name: 'New' }],
  ['DELETE /boards/{board}/labels/{label}', OWNER],
  ['PATCH /boards/{privateBoard}/tasks', PRIVATE, { taskIds: ['{privateTask}'], done: true }],
  ['POST /boards/{privateBoard}/undo', PRIVATE, { changeId: '{boardChange}' }],
  ['POST /boards/{board}/tasks', MEMBERS, { title: 'New' }],
  ['POST /boards/{privateBoard}/tasks', PRIVATE, { title: 'New' }],
  ['GET /tasks', MEMBERS],
  ['GET /tasks/{privateTask}', PRIVATE],
  ['PATCH /tasks/{task}', MEMBERS, { columnId: '{doneColumn}' }],
  ['PATCH /tasks/{privateTask}', PRIVATE, { title: 'New' }],
  ['DELETE /tasks/{task}', OWNER],
  ['GET /tasks/{privateTask}/events', PRIVATE],
  ['GET /tasks/{task}/transfer?boardId={privateBoard}', OWNER],
  ['PATCH /tasks/{task}', OWNER, { boardId: '{privateBoard}' }],
  ['PUT /tasks/{privateTask}/watching', PRIVATE, { watching: true }],
  ['POST /tasks/{task}/archive', MEMBERS],
  ['POST /tasks/{task}/restore', MEMBERS],
  ['POST /tasks/{privateTask}/checklist', PRIVATE, { text: 'New' }],
  ['PATCH /tasks/{task}/checklist/{step}', MEMBERS, { done: true }],
  ['POST /tasks/{task}/checklist/{step}/task', MEMBERS],
  ['DELETE /tasks/{task}/checklist/{step}', MEMBERS],
  ['GET /tasks/{privateTask}/comments', PRIVATE],
  ['GET /tasks/{privateTask}/comments/mentionable', PRIVATE],
  ['POST /tasks/{task}/comments', MEMBERS, { text: 'New' }],
  ['PATCH /task-comments/{taskComment}', OWNER, { text: 'New' }],
  ['PUT /task-comments/{taskComment}/reactions', MEMBERS, { reaction: 'like' }],
  ['DELETE /task-comments/{taskComment}', OWNER_OR_ADMIN],
  ['DELETE /task-comments/{privateComment}', PRIVATE],

  ['GET /activities', MEMBERS],
  ['POST /activities', ORGANIZERS, { title: 'New', ...SOON }],
  ['GET /activities/{activity}', MEMBERS],
  ['PATCH /activities/{activity}', OWNER_OR_ADMIN, { title: 'New' }],
  ['POST /activities/{activity}/signup', MEMBERS],
  ['POST /activities/{activity}/waiting-list', MEMBERS],
  ['DELETE /activities/{activity}/signup', MEMBERS],
  ['GET /activities/{activity}/participants', ORGANIZERS],
  ['DELETE /activities/{activity}/participants/{member}', OWNER_OR_ADMIN],
  ['PUT /activities/{activity}/answers', only(['member'], 409), { answers: {} }],
  ['GET /activities/{activity}/answers', ORGANIZERS],
  ['POST /activities/{activity}/participants', OWNER_OR_ADMIN, { memberIds: ['{owner}'] }],
  ['PUT /activities/{activity}/participants/{member}/check-in', ORGANIZERS],
  ['POST /activities/{activity}/updates', OWNER_OR_ADMIN, { text: 'New' }],
  ['GET /activities/{activity}/comments', MEMBERS],
  ['GET /activities/{activity}/comments/mentionable', MEMBERS],
  ['POST /activities/{activity}/comments', MEMBERS, { text: 'New' }],
  ['PATCH /activity-comments/{activityComment}', OWNER, { text: 'New' }],
  ['PUT /activity-comments/{activityComment}/reactions', MEMBERS, { reaction: 'like' }],
  ['DELETE /activity-comments/{activityComment}', OWNER_OR_ADMIN],
  ['PUT /activities/{pastActivity}/feedback', only(['member']), { score: 4 }],
  ['DELETE /activities/{pastActivity}/feedback', MEMBERS],
  ['GET /activities/{pastActivity}/feedback', ORGANIZERS],

  ['GET /articles', MEMBERS],
  ['GET /articles?status=draft', MEMBERS],
  ['GET /articles/overview', MEMBERS],
  ['POST /articles', EDITORS, ARTICLE],
  ['GET /articles/{article}', MEMBERS],
  ['GET /articles/{privateArticle}', PRIVATE],
  ['PATCH /articles/{article}', EDITORS, { pinned: true }],
  ['PATCH /articles/{privateArticle}', PRIVATE, { status: 'published' }],
  ['DELETE /articles/{article}', EDITORS],
  ['GET /articles/{article}/revisions', EDITORS],
  ['GET /articles/{privateArticle}/revisions', PRIVATE],
  ['POST /articles/{article}/pictures', EDITORS, { data: PIXEL }],
  ['GET /articles/{article}/pictures/{picture}', MEMBERS],
  ['GET /articles/{article}/pictures/{privatePicture}', only([], 404)],
  ['GET /articles/{privateArticle}/pictures/{privatePicture}', PRIVATE],
  ['GET /articles/{privateArticle}/comments', PRIVATE],
  ['PUT /articles/{article}/reactions', MEMBERS, { reaction: 'like' }],
  ['PUT /articles/{article}/read', MEMBERS],
  ['PUT /articles/{article}/confirmation', { ...MEMBERS, owner: 409 }],
  ['GET /articles/{privateArticle}/confirmation/revision', only([], 404)],
  ['DELETE /articles/{article}/confirmation', MEMBERS],
  ['GET /articles/{article}/confirmations', EDITORS],
  ['GET /articles/{article}/confirmations/members', EDITORS],
  ['POST /articles/{article}/reminder', EDITORS],
  ['GET /tags', MEMBERS],
  ['PATCH /tags/{tag}', EDITORS, { name: 'New' }],
  ['POST /tags/{tag}/merge', EDITORS, { intoId: '{otherTag}' }],
  ['DELETE /tags/{tag}', EDITORS],
  ['GET /articles/{article}/comments', MEMBERS],
  ['GET /articles/{article}/comments/mentionable', MEMBERS],
  ['POST /articles/{article}/comments', MEMBERS, { text: 'New' }],
  ['PATCH /comments/{comment}', OWNER, { text: 'New' }],
  ['PUT /comments/{comment}/reactions', MEMBERS, { reaction: 'like' }],
  ['DELETE /comments/{comment}', OWNER_OR_ADMIN],

  ['GET /topics', MEMBERS],
  ['POST /topics', MEMBERS, { title: 'New', text: 'New' }],
  ['POST /conversations', { ...MEMBERS, outsider: 400 }, { memberIds: ['{owner}', '{member}'] }],
  ['POST /audiences/preview', { ...PRIVATE, outsider: 404 }, { audience: null, subject: { kind: 'board', id: '{privateBoard}' } }],
  ['GET /topics/{topic}', MEMBERS],
  ['PATCH /topics/{topic}', ADMIN, { locked: true }],
  ['DELETE /topics/{topic}', ADMIN],
  ['PUT /topics/{topic}/attention', MEMBERS, { attention: 'muted' }],
  ['PUT /topics/{topic}/read', MEMBERS, { number: 1 }],
  ['PUT /topics/{topic}/unread', MEMBERS, { number: 1 }],
  ['PUT /topics/{topic}/vote', MEMBERS, { choices: [0] }],
  ['GET /topics/{topic}/voters?choice=0', MEMBERS],
  ['POST /topics/{topic}/poll/end', OWNER],
  ['PUT /topics/{topic}/outcome', OWNER_OR_ADMIN, { postId: '{post}' }],
  ['GET /topics/{topic}/posts', MEMBERS],
  ['GET /topics/{topic}/posts/mentionable', MEMBERS],
  ['POST /topics/{topic}/posts', MEMBERS, { text: 'New' }],
  ['PATCH /posts/{post}', OWNER, { text: 'New' }],
  ['PUT /posts/{post}/reactions', MEMBERS, { reaction: 'like' }],
  ['DELETE /posts/{post}', OWNER_OR_ADMIN],

  ['GET /search?q=e', MEMBERS],
  ['GET /links?kind=board&id={privateBoard}', MEMBERS],
  ['GET /links/origins?kind=board&id={privateBoard}', { ...PRIVATE, outsider: 404 }],
  ['GET /links/meeting?kind=board&id={privateBoard}', { ...PRIVATE, outsider: 404 }],
  ['GET /links/new-readers?kind=topic&id={topic}&toKind=board&toId={privateBoard}', { ...PRIVATE, outsider: 404 }],

  ['GET /files?kind=task&id={task}', { ...MEMBERS, outsider: 404 }],
  ['GET /files?kind=task&id={privateTask}', { ...PRIVATE, outsider: 404 }],
  ['POST /files?kind=task&id={task}&name=New', { ...MEMBERS, outsider: 404 }, 'Bytes'],
  ['POST /files?kind=task&id={privateTask}&name=New', { ...PRIVATE, outsider: 404 }, 'Bytes'],
  ['POST /files?kind=task&id={task}&entryNumber=1&name=New', { ...OWNER, outsider: 404 }, 'Bytes'],
  ['POST /files?kind=article&id={article}&name=New', { ...EDITORS, outsider: 404 }, 'Bytes'],
  ['POST /files/pending?name=New', MEMBERS, 'Bytes'],
  ['POST /files/attach?kind=scheduleItem&id={item}', { ...OWNER, outsider: 404 }, { fileIds: [] }],
  ['GET /files/limit', MEMBERS],
  ['GET /files/{file}/content', MEMBERS],
  ['GET /files/{privateFile}/content', PRIVATE],
  ['GET /files/{privateFile}/thumbnail', PRIVATE],
  ['POST /files/{privateFile}/link', PRIVATE],
  ['GET /files/{file}/link?key=unknown', anybody(404)],
  ['DELETE /files/{file}', OWNER_OR_ADMIN],
  ['DELETE /files/{privateFile}', PRIVATE],
  ['GET /organization/storage', ADMIN],

  ['GET /inbox', MEMBERS],
  ['GET /inbox/needs', MEMBERS],
  ['GET /inbox/subjects', MEMBERS],
  ['PUT /inbox/subjects/{topic}/read', { ...MEMBERS, outsider: OK }],
  ['GET /inbox/unread', MEMBERS],
  ['PUT /inbox/read', MEMBERS],
  ['PUT /inbox/{privateNotice}/read', PRIVATE],
  ['POST /imports/board', { ...only([], 400), outsider: 400 }],
  ['POST /imports/calendar', { ...only([], 400), outsider: 400 }],
  ['GET /imports/calendar', MEMBERS],
  ['DELETE /imports/calendar/{owner}', only([], 404)],
  ['GET /settings', MEMBERS],
  ['PATCH /settings', MEMBERS, { reminders: false }],
];

const server = serveForTests();
const NAMED_ID = /\{(\w+)\}/g;
let world, app;

/** Undoes every write once it has answered, so that each call meets the same world. */
function forgetful(database) {
  const transaction = (work) =>
    database
      .transaction(async (db) => Promise.reject({ answered: [await work(db)] }))
      .catch((ending) => (ending.answered ? ending.answered[0] : Promise.reject(ending)));
  return { ...database, transaction };
}

beforeAll(async () => {
  world = await buildWorld(server);
  const { services } = server;
  app = heldToContracts(
    await createApp({
      ...services,
      clock: () => world.now,
      database: forgetful(services.database),
    }),
  );
  // It is this app's successes that `operationsReporter` should count.
  server.operations = app.operations;
  return () => app.stop();
});

async function call({ token }, route, body) {
  const withIds = (text) => text?.replace(NAMED_ID, (_, name) => world.ids[name]);
  const [method, path] = withIds(route).split(' ');
  const response = await app.http.request(`/api${path}`, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: withIds(JSON.stringify(body)),
  });
  const text = path === '/events' ? await response.body.cancel() : await response.text();
  return { outcome: response.ok ? OK : response.status, text: text ?? '' };
}

it('has a row for every route of the OpenAPI document', async () => {
  const shapeOf = (route) => route.split('?')[0].replace(NAMED_ID, '{}');
  const { paths } = await clientFor(server.send).get('/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => shapeOf(`${method.toUpperCase()} ${path}`)),
  );

  expect(new Set(TABLE.map(([route]) => shapeOf(route)))).toEqual(new Set(documented));
});

it.each(TABLE)('%s answers each person as it should', async (route, expected, body) => {
  const outcomes = {};
  for (const [name, person] of Object.entries(world.people)) {
    const { outcome, text } = await call(person, route, body);
    outcomes[name] = outcome;

    const maySee = (thing) =>
      name === 'owner' || (INSIDERS.includes(name) && !thing.startsWith('private'));
    const leaked = Object.keys(world.ids).filter(
      (thing) => !maySee(thing) && text.includes(world.ids[thing]),
    );
    expect(leaked, `sent to ${name}`).toEqual([]);
  }

  // The outsider administers another organization, where nothing of this one exists.
  const outsider = expected.outsider ?? (route.includes('/{') ? 404 : OK);
  expect(outcomes).toEqual({ ...expected, outsider });
});
