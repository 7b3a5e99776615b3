import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { freePort } from './ports';

// The one way that browser tests, drills and the benchmark run the built product. It inherits
// none of the caller's settings, so it can never touch a real company.

const PROGRAM = join(import.meta.dirname, '../../apps/server/dist/office-collab.js');
const CODE_LINE = /^Sign-in code for (\S+): (\d+)/;
// A 503 is an outage, which tests and drills cause on purpose.
const FAULT_LINE = /^\{"level":"error"(?!.*"status":503)/;
const CODE_WAIT_MS = 30_000;

type Settings = Record<string, string>;
type Command = [file: string, ...args: string[]];

/** What runs the product. A caller may put a wrapper before it, or name an installed copy. */
export const BUILT: Command = [process.execPath, PROGRAM];
/** For a run that is too short to repay optimising the embedded database's WebAssembly. */
export const BRIEFLY: Command = [process.execPath, '--liftoff-only', PROGRAM];

export interface Product {
  url: string;
  dataDir: string;
  readonly pid: number | undefined;
  start: (command?: Command) => Promise<void>;
  /** Gives the exit code, which is null when a signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
  send: (path: string, init?: RequestInit) => Promise<Response>;
  /** Takes the oldest unread code for an address off the server's console. */
  codeFor: (email: string) => Promise<string>;
  dispose: () => Promise<void>;
}

function launch([file, ...args]: Command, settings: Settings): ChildProcessWithoutNullStreams {
  return spawn(file, args, { cwd: tmpdir(), env: { PATH: process.env.PATH, ...settings } });
}

/** Runs a command such as `backup` to its end. */
export async function runCommand(
  args: string[],
  settings: Settings = {},
): Promise<{ status: number | null; stdout: string; stderr: string }> {
  const child = launch([...BRIEFLY, ...args], settings);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { status: child.exitCode, stdout, stderr };
}

/** Serves from a throw-away data folder, unless the settings name a folder or a database. */
export async function startProduct(settings: Settings = {}, command = BUILT): Promise<Product> {
  const folder = await mkdtemp(join(tmpdir(), 'office-product-'));
  const environment = {
    PORT: String(await freePort()),
    DATA_DIR: join(folder, 'data'),
    ...settings,
  };
  const url = `http://localhost:${environment.PORT}`;
  const output = new EventEmitter().setMaxListeners(0);
  const codes = new Map<string, string[]>();
  let child: ChildProcessWithoutNullStreams;
  let exited: Promise<unknown>;

  function read(line: string): void {
    const [, email, code] = CODE_LINE.exec(line) ?? [];
    if (email && code) {
      codes.set(email, [...(codes.get(email) ?? []), code]);
      output.emit(email);
    }
    if (line.startsWith('Ready at')) output.emit('ready');
    if (FAULT_LINE.test(line)) console.error(line);
  }

  const product: Product = {
    url,
    dataDir: environment.DATA_DIR,
    get pid() {
      return child.pid;
    },
    async start(thisTime = command) {
      child = launch(thisTime, environment);
      exited = once(child, 'close');
      child.stderr.on('data', (chunk: Buffer) => process.stderr.write(chunk));
      createInterface(child.stdout).on('line', read);
      const isReady = await Promise.race([once(output, 'ready'), exited.then(() => false)]);
      if (!isReady) throw new Error('The server ended before it was ready');
    },
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
    send: (path, init) => fetch(url + path, init),
    async codeFor(email) {
      for (;;) {
        const code = codes.get(email)?.shift();
        if (code) return code;
        await once(output, email, { signal: AbortSignal.timeout(CODE_WAIT_MS) });
      }
    },
    async dispose() {
      await product.stop();
      await rm(folder, { recursive: true });
    },
  };
  await product.start();
  return product;
}
