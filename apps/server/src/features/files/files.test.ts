import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@office/core/common';
import { subjectPath } from '@office/core/subjects';
import { beforeEach, describe, expect, it } from 'vitest';

import { JOBS } from '../../jobs';
import { attach, download, filesPath, PDF } from '../../testing/files';
import { pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';
import { foundOffice } from './testing/office';

const server = serveForTests();
const NOBODY = {};

let office, admin, owner, mia, vic, task;
beforeEach(async () => {
  office = await foundOffice(server);
  ({ admin, owner, mia, vic, task } = office);
});

const statusOf = async (person, { id }) =>
  (await download(server, person, `/files/${id}/content`)).status;
const refusalOf = (person, target) =>
  person.refusal('POST', filesPath({ ...target, name: 'Late.pdf' }), PDF);
const threadOf = (subject) =>
  `${subjectPath(subject)}/${subject.kind === 'topic' ? 'posts' : 'comments'}`;

describe.each(['scheduleItem', 'task', 'activity', 'article', 'topic'])('a %s', (kind) => {
  it('shows its files and its entries’ to who sees it, and takes them along when it goes', async () => {
    const subject = office[kind];
    const stream = await server.follow(mia);
    const own = await attach(owner, subject);
    const { number: entryNumber } = await mia.post(threadOf(subject), { text: 'Look' });
    const photo = await attach(mia, { ...subject, entryNumber }, 'Site.png', pngOf(9, 9));

    expect((await mia.get(filesPath(subject))).items).toEqual([{ ...own, can: { remove: false } }]);
    expect(own).toMatchObject({
      name: 'Contract.pdf',
      size: PDF.length,
      uploader: { id: owner.id },
    });
    expect((await download(server, mia, `/files/${own.id}/content`)).bytes).toEqual(PDF);
    expect((await owner.get(threadOf(subject))).items.at(-1).files).toEqual([photo]);
    expect((await mia.get(subjectPath(subject))).fileCount).toBe(2);
    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: 'file', id: own.id, parentId: subject.id });

    // An activity is only ever cancelled.
    if (kind === 'activity') return;
    await (kind === 'topic' ? admin : owner).delete(subjectPath(subject));
    expect([await statusOf(owner, own), await statusOf(mia, photo)]).toEqual([404, 404]);
    expect((await admin.get('/organization/storage')).used).toBe(0);
    await office.sweep();
    expect(await office.blobCount()).toBe(0);
  });
});

describe('who adds files', () => {
  it('is whoever may change the thing', async () => {
    for (const [person, kind] of [
      [vic, 'task'],
      [mia, 'scheduleItem'],
      [mia, 'activity'],
      [mia, 'article'],
    ]) {
      expect((await refusalOf(person, office[kind])).status, kind).toBe(403);
    }
    expect((await refusalOf(owner, { kind: 'board', id: office.board.id })).fields).toEqual({
      kind: 'A board takes no files.',
    });
  });

  it('is an activity’s participants too, once it has begun', async () => {
    const { activity } = office;
    await mia.post(`/activities/${activity.id}/signup`);
    expect((await refusalOf(mia, activity)).status).toBe(403);

    server.advance(3 * HOUR);
    await attach(mia, activity, 'Summit.png', pngOf(9, 9));
    expect((await refusalOf(vic, activity)).status).toBe(403);
  });

  it('is an entry’s author alone, while it can be edited', async () => {
    const { id, number: entryNumber } = await vic.post(threadOf(task), { text: 'Mine' });
    const file = await attach(vic, { ...task, entryNumber });
    expect((await refusalOf(owner, { ...task, entryNumber })).status).toBe(403);

    await vic.delete(`/task-comments/${id}`);
    expect(await statusOf(vic, file)).toBe(404);
    expect((await vic.get(subjectPath(task))).fileCount).toBe(0);
    expect((await refusalOf(vic, { ...task, entryNumber })).status).toBe(404);

    await admin.patch(subjectPath(office.topic), { locked: true });
    expect((await refusalOf(owner, { ...office.topic, entryNumber: 1 })).code).toBe('locked');
  });
});

it('lets the uploader, the owner or a moderator remove a file, and a task’s history tells', async () => {
  for (const person of [mia, owner, admin]) {
    const { id } = await attach(mia, task, person.displayName);
    expect((await vic.refusal('DELETE', `/files/${id}`)).status).toBe(403);
    await person.delete(`/files/${id}`);

    const [removed, added] = (await mia.get(`/tasks/${task.id}/events`)).items;
    expect([added, removed]).toMatchObject([
      { change: 'fileAdded', to: person.displayName, actorId: mia.id },
      { change: 'fileRemoved', from: person.displayName, actorId: person.id },
    ]);
  }
  expect((await mia.get(`/boards/${office.board.id}`)).tasks[0].fileCount).toBe(0);
});

it('stores one file for an upload that is sent twice at once', async () => {
  const target = { ...task, fileId: randomUUID() };
  const [first, second] = await Promise.all([attach(mia, target), attach(mia, target)]);

  expect(first).toEqual(second);
  expect((await mia.get(subjectPath(task))).fileCount).toBe(1);
  expect(await office.blobCount()).toBe(1);
  expect((await refusalOf(owner, target)).code).toBe('id_taken');
});

describe('a pending file', () => {
  const addPending = (person) => person.post('/files/pending?name=Draft.pdf', PDF);
  const attaching = (person, target, ...files) =>
    person.refusal('POST', `/files/attach?${new URLSearchParams(target)}`, {
      fileIds: files.map(({ id }) => id),
    });

  it('is its uploader’s alone until they attach it, which they can do only once', async () => {
    const file = await addPending(mia);
    expect(await statusOf(admin, file)).toBe(404);
    expect((await attaching(admin, task, file)).status).toBe(400);
    expect((await attaching(mia, office.article, file)).status).toBe(403);

    expect(await attaching(mia, task, file)).toEqual({ status: 204 });
    expect(await attaching(mia, task, file)).toEqual({ status: 204 });
    expect((await attaching(mia, office.topic, file)).status).toBe(400);
    expect((await admin.get(subjectPath(task))).fileCount).toBe(1);
  });

  it('is erased after a day, unless it was attached', async () => {
    const [kept, abandoned] = [await addPending(mia), await addPending(mia)];
    await attaching(mia, task, kept);
    server.advance(DAY + MINUTE);
    await office.sweep();

    expect([await statusOf(mia, kept), await statusOf(mia, abandoned)]).toEqual([200, 404]);
    expect(await office.blobCount()).toBe(1);
  });

  it('is refused past a hundred on one thing, which list page by page', async () => {
    const files = [];
    while (files.length <= 100) files.push(await addPending(mia));
    const last = files.pop();
    await attaching(mia, task, ...files);

    expect((await attaching(mia, task, last)).code).toBe('too_many_files');
    expect((await refusalOf(mia, task)).message).toBe('At most 100 files can be attached here.');
    const first = await mia.get(filesPath({ ...task, limit: 60 }));
    const rest = await mia.get(filesPath({ ...task, limit: 60, cursor: first.nextCursor }));
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(100);
  });
});

it.each([
  ['after five minutes', () => server.advance(5 * MINUTE)],
  ['when its maker loses the board', () => office.share(admin)],
  ['when its maker signs out', () => mia.delete('/auth/session')],
])('ends a link %s', async (_when, end) => {
  const [file, other] = [await attach(owner, task), await attach(owner, task)];
  const { path } = await mia.post(`/files/${file.id}/link`);
  expect((await download(server, NOBODY, path)).bytes).toEqual(PDF);
  expect((await download(server, NOBODY, path.replace(file.id, other.id))).status).toBe(404);

  await end();
  expect((await download(server, NOBODY, path)).status).toBe(404);
});

it('counts files before an audience widens, and tells their uploaders afterwards', async () => {
  const { article } = office;
  const limitTo = (...people) => ({ audience: { memberIds: people.map(({ id }) => id) } });
  await owner.patch(subjectPath(article), limitTo(admin));
  await attach(admin, article);
  const wider = limitTo(admin, mia);

  expect(await owner.post('/audiences/preview', { ...wider, subject: article })).toMatchObject({
    entryCount: 0,
    fileCount: 1,
  });
  await owner.patch(subjectPath(article), wider);
  expect(await server.noticesTo(admin, article.id)).toContain('audience_widened');
});

it('erases the files of a deleted board, and all of a deleted organization', async () => {
  await attach(owner, task);
  await attach(owner, office.activity);
  await admin.put('/me/photo', { data: pngOf(9, 9).toString('base64') });

  await owner.delete(`/boards/${office.board.id}`);
  await office.sweep();
  expect(await office.blobCount()).toBe(2);

  for (const person of [owner, mia, vic, admin]) await person.delete('/me');
  await JOBS.clearDeletedOrganizations(server.services);
  await office.sweep();
  expect(await office.blobCount()).toBe(0);
});
