import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

const SOURCE = join(import.meta.dirname, 'src');
const read = (path) => readFileSync(join(SOURCE, path), 'utf8');

/** At the top level of a module. A screen test would notice only if it were the first of its file. */
const CANNOT_WAIT =
  /^(onSessionEnd|(useSession|onlineManager|queryCache)\.subscribe)\(|^\S.*= (createRemembered|defineBackgroundTask)\b/m;

it('runs from the start every module that a sign-out, a restore or the system must reach', () => {
  const atStart = read('shell/atStart.ts');
  const modules = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && CANNOT_WAIT.test(read(path)))
    .map((path) => path.replace(/(\/index)?(\.web)?\.ts$/, ''));

  expect(modules).toContain('features/reminders/services/backgroundSync');
  expect(modules.filter((path) => !atStart.includes(`'@/${path}'`))).toEqual([]);
});
