import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';

import { subjectAt } from '@office/core/links';
import { beforeAll, describe, expect, it } from 'vitest';

import { fromLines, loadSnapshot, planLoad } from './db/snapshot';
import { startTestApp } from './testing/app';
import { clientFor } from './testing/client';
import { openBlankDatabase } from './testing/database';
import {
  IDS,
  recordingOf,
  RELEASES,
  repliesTo,
  withIntendedChanges,
  withoutNewFields,
} from './testing/releases';
import { brokenPromises } from './testing/releases/openapi';
import { rebuildsFor } from './upgrade';

describe.each(RELEASES)('a backup of release $version', ({ version }) => {
  const { backup, now, openapi, readers } = recordingOf(version);
  const released = Object.values(readers).map(({ replies }) => replies);
  const idsIn = (replies) => new Set(JSON.stringify(Object.values(replies)).match(IDS));

  let server;
  beforeAll(async () => {
    const database = await openBlankDatabase();
    const read = () => fromLines(createReadStream(backup).pipe(createGunzip()));
    await loadSnapshot(database, await planLoad(read()), read(), rebuildsFor(database));
    server = await startTestApp({ clock: () => now, database });
    return server.stop;
  });

  it.each(Object.entries(readers))('shows %s what it did, and no more', async (_name, reader) => {
    const today = await repliesTo(server.send, reader.token, Object.keys(reader.replies));
    const comparable = withoutNewFields(today, released);
    for (const [path, reply] of Object.entries(withIntendedChanges(reader.replies))) {
      expect.soft(comparable[path], path).toEqual(reply);
    }

    // Nor may a new field name a thing that only colleagues were shown.
    const [own, everyones] = [idsIn(reader.replies), idsIn(released)];
    expect([...idsIn(today)].filter((id) => everyones.has(id) && !own.has(id))).toEqual([]);
  });

  it('counts each task’s steps and comments, and keeps its description from being formatted', async () => {
    const ada = clientFor(server.send, readers.ada.token);
    const paths = Object.keys(readers.ada.replies).filter((path) => /^\/tasks\/[\w-]+$/.test(path));
    const totals = { steps: 0, comments: 0, descriptions: 0 };
    for (const path of paths) {
      const { status, body: task } = await ada.request('GET', path);
      if (status !== 200) continue;
      const comments = (await ada.get(`${path}/comments`)).items.filter(({ deleted }) => !deleted);
      expect(task).toMatchObject({
        stepCount: task.checklist.length,
        doneStepCount: task.checklist.filter(({ done }) => done).length,
        commentCount: comments.length,
        descriptionFormat: task.description ? 'plain' : 'markdown',
      });
      totals.steps += task.stepCount;
      totals.comments += task.commentCount;
      totals.descriptions += Number(task.description !== null);
    }
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  });

  it.each(['ada', 'zoe'])('lets %s find what it stored', async (who) => {
    const reader = readers[who];
    const person = clientFor(server.send, reader.token);
    let searchCount = 0;
    for (const [path, reply] of Object.entries(reader.replies)) {
      const subject = subjectAt(path.replace(/\/(comments|posts)\b.*/, ''), '');
      const [said] = reply?.items ?? [reply];
      if (!subject || !said || said.sourceTemplateId) continue;
      const { title, name, displayName, description, text } = said;
      for (const words of [title ?? name ?? displayName, description ?? text]) {
        const q = words?.replace(/<@.*?>/g, '').match(/\p{L}+/u)?.[0];
        if (!q) continue;
        const { items } = await person.get(`/search?kind=${subject.kind}&q=${q}&limit=100`);
        expect(items, `${path}: ${q}`).toContainEqual(expect.objectContaining(subject));
        searchCount += 1;
      }
    }
    expect(searchCount).toBeGreaterThan(10);
  });

  it('is served by an API that keeps every route and field of that release', async () => {
    expect(brokenPromises(openapi, await clientFor(server.send).get('/openapi.json'))).toEqual([]);
  });
});
