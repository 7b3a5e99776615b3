// An install from a git URL runs `prepare` and never `prepack`, so it must build here. A
// developer's own install runs it too, from inside the checkout, and needs no build.
import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

if (relative('.', process.env.INIT_CWD).startsWith('..')) {
  execFileSync('npm', ['run', 'build'], { stdio: 'inherit' });
}
