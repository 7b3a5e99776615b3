import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Hono } from 'hono';
import { beforeAll, describe, expect, it } from 'vitest';

import { folderForTests } from '../testing/folder';
import { createSite } from './site';

const SCRIPT = '/assets/app-0123.js';
const folder = folderForTests();
const phoneApps = {
  iosAppId: 'ABCDE12345.test.acme.office',
  androidPackage: 'test.acme.office',
  androidFingerprints: ['AB:CD'],
};

let site;
beforeAll(async () => {
  for (const name of ['/index.html', SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`, '/../private.txt']) {
    const file = join(folder, 'web', name);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, name);
  }
  site = createSite(new Hono(), join(folder, 'web'), phoneApps);
});

async function get(path, headers = {}) {
  const response = await site.request(path, { headers });
  const { status } = response;
  return { status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

describe('the web app', () => {
  it.each(['/', '/boards/123', '/join?code=a.b'])('is at %s, and never stale', async (path) => {
    expect(await get(path)).toMatchObject({
      text: '/index.html',
      'cache-control': 'no-cache',
    });
  });

  it.each([
    ['gzip, br', '.br'],
    ['gzip', '.gz'],
    ['identity', ''],
  ])('has its hashed files cached for good, and compressed for "%s"', async (accepted, suffix) => {
    expect(await get(SCRIPT, { 'accept-encoding': accepted })).toMatchObject({
      text: SCRIPT + suffix,
      'cache-control': expect.stringContaining('immutable'),
      'content-type': expect.stringContaining('javascript'),
      vary: 'Accept-Encoding',
    });
  });

  it.each(['/assets/app-old.js', '/assets/gone', '/gone.png', '/..%2Fprivate.txt'])(
    'has no %s, and lets no cache keep that for good',
    async (path) => {
      const reply = await get(path);

      expect(reply.status).toBe(404);
      expect(reply).not.toHaveProperty('cache-control');
    },
  );
});

it('tells iOS and Android which apps may use its passkeys', async () => {
  const read = async (name) => (await site.request(`/.well-known/${name}`)).json();

  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: [phoneApps.iosAppId] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { package_name: 'test.acme.office', sha256_cert_fingerprints: ['AB:CD'] },
    },
  ]);
});
