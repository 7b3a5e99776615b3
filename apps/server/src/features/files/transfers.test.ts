import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { GIGABYTE, MEGABYTE } from '@office/core/files';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { freePort } from '../../../../../e2e/support/ports';
import { listen } from '../../http/listen';
import { createSite } from '../../http/site';
import { attach, download, filesPath, PDF } from '../../testing/files';
import { folderForTests } from '../../testing/folder';
import { photoOf, pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';
import { foundOffice } from './testing/office';

const server = serveForTests({ fileLimitMb: 2, storageLimitGb: (4 * MEGABYTE) / GIGABYTE });
const webFolder = folderForTests();
const host = '127.0.0.1';

async function startSite(options = {}) {
  const port = await freePort();
  const site = createSite(server.http, webFolder, { androidFingerprints: [] });
  const send = (path, init) => fetch(`http://${host}:${port}${path}`, init);
  return { port, send, stop: await listen(site, { host, port, ...options }) };
}

let site, office, mia, task;
beforeAll(async () => (site = await startSite()).stop);
beforeEach(async () => void ({ mia, task } = office = await foundOffice(server)));

async function served(name, content, part = 'content', headers = {}) {
  const { id } = await attach(mia, task, name, content);
  return download(site, mia, `/files/${id}/${part}`, headers);
}

/** Sends an upload's headers, and leaves its body to the test. */
function beginUpload(length?, { port } = site) {
  const upload = request({
    host,
    port,
    method: 'POST',
    path: `/api${filesPath({ ...task, name: 'Large.bin' })}`,
    headers: {
      authorization: `Bearer ${mia.token}`,
      ...(length === undefined ? {} : { 'content-length': length }),
    },
  });
  upload.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function refusalOf(upload) {
  const [response] = await once(upload, 'response');
  return { status: response.statusCode, ...(await json(response)).error };
}

describe('a download', () => {
  it('honours a range', async () => {
    const { id } = await attach(mia, task, 'Digits.txt', Buffer.from('0123456789'));
    for (const [range, status, text, contentRange] of [
      ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
      ['bytes=7-', 206, '789', 'bytes 7-9/10'],
      ['bytes=-2', 206, '89', 'bytes 8-9/10'],
      ['bytes=-20', 206, '0123456789', 'bytes 0-9/10'],
      ['bytes=9-99', 206, '9', 'bytes 9-9/10'],
      ['bytes=0-1,4-5', 200, '0123456789', undefined],
      ['bytes=10-', 416, expect.stringContaining('bad_range'), 'bytes */10'],
    ]) {
      const reply = await download(site, mia, `/files/${id}/content`, { range });
      expect([reply.status, String(reply.bytes), reply['content-range']], range).toEqual([
        status,
        text,
        contentRange,
      ]);
    }
  });

  it('keeps its own bytes beside others', async () => {
    const contents = [randomBytes(2 * MEGABYTE), randomBytes(2 * MEGABYTE)];
    const paths = [];
    for (const content of contents) {
      paths.push(`/files/${(await attach(mia, task, 'Large.bin', content)).id}/content`);
    }
    const turns = Array.from({ length: 12 }, (_, turn) => turn % 2);
    const replies = await Promise.all(turns.map((which) => download(site, mia, paths[which])));

    expect(replies.map(({ bytes }) => contents.findIndex((each) => each.equals(bytes)))).toEqual(
      turns,
    );
  });

  it('treats a name as text', async () => {
    for (const [name, savedAs = name] of [
      ['../../x', '.._.._x'],
      ['a"b\'c;d.txt'],
      ['two\r\nlines.txt', expect.stringMatching(/^two_+lines\.txt$/)],
      ['报告 Übersicht 🎉 100%41.docx'],
    ]) {
      const reply = await served(name, Buffer.from('Text'));
      expect(reply['content-disposition']).toMatch(/^[ -~]+$/);
      expect(parse(reply['content-disposition']).parameters.filename).toEqual(savedAs);
    }
  });

  it('shows in place only what the bytes prove to be a picture or a PDF', async () => {
    const script = '<script>alert(1)</script>';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`;
    for (const [name, content, type, disposition] of [
      ['Page.html', `<!doctype html>${script}`, 'application/octet-stream', 'attachment'],
      ['Logo.svg', svg, 'application/octet-stream', 'attachment'],
      ['Photo.png', svg, 'application/octet-stream', 'attachment'],
      ['Page.html', pngOf(9, 9), 'image/png', 'inline'],
      ['Page.html', PDF, 'application/pdf', 'inline'],
    ]) {
      expect(await served(name, Buffer.from(content))).toMatchObject({
        'content-type': type,
        'content-disposition': expect.stringMatching(`^${disposition};`),
        'content-security-policy': expect.stringMatching(/^default-src 'none'/),
        'x-content-type-options': 'nosniff',
        'cache-control': 'private, no-store',
      });
    }
  });
});

describe('a thumbnail', () => {
  it('is small and upright, and says nothing of where it was taken', async () => {
    // Dark on the left as it is stored, which a quarter turn brings to the top.
    const photo = await photoOf(1500, 1200);
    const thumbnail = sharp((await served('Site.jpg', photo, 'thumbnail')).bytes);
    const { width, height, exif } = await thumbnail.metadata();
    const pixels = await thumbnail.greyscale().raw().toBuffer();

    expect([width, height, exif]).toEqual([400, 400, undefined]);
    expect(pixels.at(-width) - pixels[width - 1]).toBeGreaterThan(150);
  });

  it('is left out for a picture that is damaged or too large to draw', async () => {
    for (const content of [pngOf(500, 500).subarray(0, 60), pngOf(9000, 9000)]) {
      expect(await attach(mia, task, 'Odd.png', content)).toMatchObject({ hasThumbnail: false });
    }
  });
});

describe('an upload', () => {
  it('is refused before its bytes are sent, when its length tells', async () => {
    expect(await refusalOf(beginUpload(0))).toMatchObject({ message: 'This file is empty.' });
    expect(await refusalOf(beginUpload(2 * MEGABYTE + 1))).toMatchObject({
      status: 413,
      message: 'A file may hold at most 2 MB.',
    });
    for (const name of ['One', 'Two']) await attach(mia, task, name, randomBytes(2 * MEGABYTE));
    expect(await refusalOf(beginUpload(1))).toMatchObject({ status: 409, code: 'storage_full' });
  });

  it('is refused as it comes, when it has no length', async () => {
    expect((await refusalOf(beginUpload().end())).status).toBe(400);
    expect((await refusalOf(beginUpload().end(randomBytes(3 * MEGABYTE)))).status).toBe(413);
    expect(await office.blobCount()).toBe(0);
  });

  it('shares the last room with no other, and frees its own at once when removed', async () => {
    const size = 1.5 * MEGABYTE;
    const uploads = [1, 2, 3].map(() => beginUpload(size));
    await expect.poll(office.blobCount).toBe(3);
    const replies = await Promise.all(
      uploads.map((each) => refusalOf(each.end(randomBytes(size)))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409]);

    await mia.delete(`/files/${(await mia.get(filesPath(task))).items[0].id}`);
    const use = { used: size, limit: 4 * MEGABYTE };
    expect(await office.admin.get('/organization/storage')).toEqual(use);
    await office.sweep();
    expect(await office.admin.get('/organization/storage')).toEqual(use);
  });

  it('holds nothing up while it waits, and is refused if access ends meanwhile', async () => {
    const upload = beginUpload(2 * MEGABYTE);
    upload.write(randomBytes(MEGABYTE));
    await expect.poll(office.blobCount).toBe(1);
    await office.share();

    expect((await refusalOf(upload.end(randomBytes(MEGABYTE)))).status).toBe(404);
    expect(await office.blobCount()).toBe(0);
  });

  it('leaves nothing when it is cut off', async () => {
    const upload = beginUpload(2 * MEGABYTE);
    upload.write(randomBytes(1.5 * MEGABYTE));
    await expect.poll(office.blobCount).toBe(1);
    upload.destroy();

    await expect.poll(office.blobCount).toBe(0);
    expect((await mia.get(filesPath(task))).items).toEqual([]);
  });

  it('is cut off when it stalls', async () => {
    const impatient = await startSite({ stallMs: 200 });
    onTestFinished(impatient.stop);
    const upload = beginUpload(MEGABYTE, impatient);
    upload.write('Only the start');

    await expect(once(upload, 'response')).rejects.toThrow('socket hang up');
    await expect.poll(office.blobCount).toBe(0);
  });
});
