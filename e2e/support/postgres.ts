import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './ports';

const run = promisify(execFile);
const outputOf = async (file: string, ...args: string[]): Promise<string> =>
  (await run(file, args)).stdout.trim();

export interface Cluster {
  url: string;
  /** Gives the URL of a new, empty database. */
  createDatabase: () => Promise<string>;
  start: () => Promise<void>;
  /** As abruptly as a crash. */
  stop: () => Promise<void>;
  dispose: () => Promise<void>;
}

export interface ClusterOptions {
  tls?: { key: string; cert: string };
  /** Starts as a copy of this cluster, and follows it. */
  standbyOf?: Cluster;
  /** Tests make a database for each file, and need not wait for the disk. */
  isDurable?: boolean;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner(): Promise<{ uid: number; gid: number }> {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return {
    uid: Number(await outputOf('id', '-u', 'postgres')),
    gid: Number(await outputOf('id', '-g', 'postgres')),
  };
}

/** A throw-away PostgreSQL cluster on loopback, from the installation that `pg_config` names. */
export async function startCluster({
  tls,
  standbyOf,
  isDurable = true,
}: ClusterOptions = {}): Promise<Cluster> {
  const programs = await outputOf('pg_config', '--bindir');
  const owner = await clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'office-postgres-'));
  const password = standbyOf ? new URL(standbyOf.url).password : randomUUID();
  const port = await freePort();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  let isRunning = false;

  async function tool(name: string, ...args: string[]): Promise<void> {
    const env = { PGDATA: join(folder, 'data'), LC_ALL: 'C.UTF-8' };
    await run(join(programs, name), args, { ...owner, cwd: folder, env });
  }

  async function writeSecret(name: string, text: string): Promise<void> {
    await writeFile(join(folder, name), text, { mode: 0o600 });
    await chown(join(folder, name), owner.uid, owner.gid);
  }

  const cluster: Cluster = {
    url,
    async createDatabase() {
      const name = randomUUID();
      await tool('createdb', `--maintenance-db=${url}`, name);
      return new URL(`/${name}`, url).href;
    },
    async start() {
      const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=${isDurable}`;
      await tool('pg_ctl', 'start', '--log=log', `--options=${options}`);
      isRunning = true;
    },
    async stop() {
      await tool('pg_ctl', 'stop', '--mode=immediate');
      isRunning = false;
    },
    async dispose() {
      if (isRunning) await cluster.stop();
      await rm(folder, { recursive: true });
    },
  };

  await chown(folder, owner.uid, owner.gid);
  await writeSecret('password', password);
  await (standbyOf
    ? tool('pg_basebackup', '-d', standbyOf.url, '-D', 'data', '--checkpoint=fast', '-RN')
    : tool('initdb', '--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '-N'));
  if (tls) {
    await writeSecret('data/server.key', tls.key);
    await writeSecret('data/server.crt', tls.cert);
    await appendFile(join(folder, 'data/postgresql.conf'), 'ssl = on\n');
  }
  await cluster.start();
  return cluster;
}
