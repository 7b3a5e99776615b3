import { Id } from '@office/core/common';
import { WRITE_ID_HEADER } from '@office/core/live';
import type { Env, Handler } from 'hono';

import type { Db } from '../db/database';
import type { Job, Services } from '../services';
import { createAdmission } from './admission';
import type { Identify, RequestContext } from './context';
import { checkInput } from './input';
import { jsonReply } from './jsonReply';
import { languageOf } from './language';
import { underName } from './namedWrites';
import { networkReader } from './network';
import { createQueue } from './queue';
import { Refusal } from './refusal';
import type { AfterCommit, Route, Transact } from './route';
import { refuseCutOff } from './upload';

const WriteId = Id.optional();

/** Gives every route the same life: identify, check the input, run in a transaction, reply. */
export function createDispatcher(
  services: Services,
  identify: Identify,
): (route: Route) => Handler<Env, '/'> {
  const { config, database, mailer, clock } = services;
  const admit = createAdmission(identify, config.rateLimitPerMinute);
  const inTurn = createQueue(database.connections);
  const networkOf = networkReader(config.trustedProxies);

  return (route) => async (http) => {
    const { endpoint } = route;
    // Read before a connection is taken, so that a slow sender holds up nobody else.
    const body = endpoint.body ? await http.req.text().catch(refuseCutOff) : '';
    const authorization = http.req.header('authorization');
    const network = networkOf(http);
    const language = languageOf(http);
    const writeId = WriteId.safeParse(http.req.header(WRITE_ID_HEADER)).data;
    const lend = endpoint.method === 'get' ? database.connection : database.transaction;
    // The health check goes with the writes, or a monitor would restart a server for being busy.
    const kind = endpoint.method === 'get' && endpoint.access !== 'public' ? 'read' : 'write';

    async function run<Result>(
      work: (context: RequestContext) => Promise<Result>,
      lock = route.lock,
    ): Promise<Result> {
      const jobs = new Set<Job>();

      async function asCaller(db: Db): Promise<Result> {
        const mailDelivery = mailer.delivery;
        const context = {
          db,
          now: clock(),
          config,
          network,
          language,
          mailDelivery,
          isEmbedded: database.connections === 1,
          beforeReplying: (job: Job) => void jobs.add(job),
        };
        if (endpoint.access === 'public') return work(context);
        return admit(context, { endpoint, lock, authorization }, (identity) => {
          const name = writeId ? { sessionId: identity.sessionId, writeId } : undefined;
          return underName(db, name, () => work({ ...context, ...identity }));
        });
      }

      const result = await inTurn(kind, http.req.raw, () => lend(asCaller));
      for (const job of jobs) await job(services);
      return result;
    }

    const result = await run((context) => route.handle(context, checkInput(endpoint, http, body)));
    const outcome =
      typeof result === 'function'
        ? await (result as AfterCommit<unknown>)(services, run as Transact)
        : result;

    if (outcome instanceof Refusal) throw outcome;
    if (outcome instanceof Response) return outcome;
    return endpoint.reply ? jsonReply(http, outcome) : http.body(null, 204);
  };
}
