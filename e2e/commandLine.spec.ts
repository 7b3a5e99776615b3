import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { clientFor } from '../apps/server/src/testing/client';
import { expect, test } from './support/fixtures';
import { freePort } from './support/ports';
import { runCommand, startProduct } from './support/product';

async function expectRefusal(args, settings, cause) {
  const { status, stderr } = await runCommand(args, settings);

  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
}

test('data outlives a restart, and moves to another folder by backup and restore', async ({
  product,
  company,
}) => {
  const [file, cutOff, DATA_DIR] = ['backup.gz', 'cut-off.gz', 'moved'].map((name) =>
    join(product.dataDir, '..', name),
  );
  const sales = await company.department('Sales');
  expect(await product.stop()).toBe(0);
  expect((await runCommand(['backup', cutOff], { DATA_DIR: product.dataDir })).status).toBe(0);
  await product.start();

  const { stdout } = await runCommand(['backup', file], { DATA_DIR: product.dataDir });
  expect(stdout).toContain(product.dataDir);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  writeFileSync(cutOff, readFileSync(cutOff).subarray(0, -4));
  await expectRefusal(['restore', cutOff], { DATA_DIR }, 'cut off');
  await expectRefusal(['backup', file], { DATA_DIR }, 'holds no database');
  expect(existsSync(DATA_DIR)).toBe(false);

  expect((await runCommand(['restore', file], { DATA_DIR })).status).toBe(0);
  await expectRefusal(['restore', file], { DATA_DIR }, 'already holds data');
  await expectRefusal([], { DATA_DIR, PORT: new URL(product.url).port }, 'port is already in use');

  const moved = await startProduct({ DATA_DIR });
  const departments = clientFor(moved.send, company.admin.token).get('/departments');
  expect((await departments.finally(moved.dispose)).items).toMatchObject([{ id: sales.id }]);
});

test('a start that can’t work ends with one line that names the cause', async ({ product }) => {
  const DATABASE_URL = `postgres://office@127.0.0.1:${await freePort()}/office`;

  await expectRefusal([], { PUBLIC_URL: 'http://office.acme.test' }, 'PUBLIC_URL must be https');
  await expectRefusal([], { DATABASE_URL }, 'DATABASE_URL can’t be reached');
  await expectRefusal([], { DATA_DIR: product.dataDir }, 'in use by another');
});
