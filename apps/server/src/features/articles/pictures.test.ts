import { DAY } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';
import { pictures } from '../pictures';
import { downloadPicture, foundNewsroom } from './testing/newsroom';

const server = serveForTests();
const picture = { data: pngOf(4, 3).toString('base64') };
const countRows = (table, where) =>
  server.services.database.connection((db) => db.$count(table, where));
const download = (...which) => downloadPicture(server, ...which);
const showing = ({ id }) => `![Plan](picture:${id})`;

let admin, editor, reader, write, outsider;
beforeAll(async () => {
  ({ admin, editor, reader, write } = await foundNewsroom(server));
  outsider = (await foundCompany(server, 'Elsewhere')).admin;
});

describe('a picture', () => {
  it('is seen exactly when its article is', async () => {
    const other = await write();
    const { id } = await write({ status: 'draft' });
    const stored = await editor.post(`/articles/${id}/pictures`, picture);
    expect((await download(admin, id, stored.id)).status).toBe(404);
    expect((await download(admin, other.id, stored.id)).status).toBe(404);

    await editor.patch(`/articles/${id}`, { status: 'published' });
    const response = await download(reader, id, stored.id);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(pngOf(4, 3));
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('no-store'),
      'x-content-type-options': 'nosniff',
    });
    expect((await download(outsider, id, stored.id)).status).toBe(404);

    await editor.delete(`/articles/${id}`);
    expect(await countRows(pictures, eq(pictures.id, stored.id))).toBe(0);
  });

  it.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['no picture', Buffer.from('Dear all')],
    ['empty', Buffer.alloc(0)],
    ['too wide', pngOf(16_001, 1)],
    ['too large to draw', pngOf(4097, 4096)],
    ['too heavy', Buffer.concat([pngOf(4, 3), Buffer.alloc(750 * 1024)])],
  ])('is refused when it is %s', async (_fault, file) => {
    const { id } = await write();

    expect(
      await editor.refusal('POST', `/articles/${id}/pictures`, { data: file.toString('base64') }),
    ).toMatchObject({ status: 400, fields: { data: expect.any(String) } });
  });

  it('may be a long screenshot', async () => {
    const { id } = await write();
    const data = pngOf(1280, 8000).toString('base64');

    expect(await editor.post(`/articles/${id}/pictures`, { data })).toHaveProperty('id');
  });

  it('can be pasted back for a week after it was cut, however old it is', async () => {
    const { id } = await write({ status: 'draft' });
    const stored = await editor.post(`/articles/${id}/pictures`, picture);
    async function statusAfter(days, body) {
      server.advance(days * DAY);
      await editor.patch(`/articles/${id}`, { body });
      return (await download(editor, id, stored.id)).status;
    }

    expect(await statusAfter(0, showing(stored))).toBe(200);
    expect(await statusAfter(8, 'Cut')).toBe(200);
    expect(await statusAfter(6, showing(stored))).toBe(200);
    expect(await statusAfter(2, 'Cut again')).toBe(200);
    expect(await statusAfter(8, 'Gone')).toBe(404);
  });

  it('stays for an earlier revision, and for those alone who could have seen that', async () => {
    const { admin, editor, reader, write } = await foundNewsroom(server);
    const { id } = await write({ audience: { memberIds: [reader.id] } });
    const stored = await editor.post(`/articles/${id}/pictures`, picture);
    await editor.patch(`/articles/${id}`, { body: showing(stored) });
    await editor.patch(`/articles/${id}`, { body: 'For all', audience: null });
    server.advance(8 * DAY);
    await editor.patch(`/articles/${id}`, { body: 'For all to see' });

    expect((await download(reader, id, stored.id)).status).toBe(200);
    expect((await download(admin, id, stored.id)).status).toBe(404);
  });
});
