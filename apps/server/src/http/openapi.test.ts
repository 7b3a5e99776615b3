import { Validator } from '@seriousme/openapi-schema-validator';
import { Ajv2020 } from 'ajv/dist/2020';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { seedCompany, SIGN_INS } from '../seed';
import { clientFor } from '../testing/client';
import { foundCompany, signIn } from '../testing/company';
import { KnownIds, requestsFor } from '../testing/generatedRequests';
import { serveForTests } from '../testing/server';

// `npm run drill -- requests` raises these.
const SEED = Number(process.env.REQUESTS_SEED ?? 1);
const REQUESTS_EACH = Number(process.env.REQUESTS_EACH ?? 12);

const server = serveForTests();
const ajv = new Ajv2020({ validateFormats: false, strict: false });

let document;
beforeAll(async () => {
  document = await clientFor(server.send).get('/openapi.json');
});

/** Things are made, then read, changed and deleted. The organization, which all need, goes last. */
function operationsInOrder() {
  const using = (method) =>
    Object.entries(document.paths).flatMap(([path, item]) =>
      item[method] ? [{ ...item[method], method: method.toUpperCase(), path }] : [],
    );
  const changing = [...using('patch').reverse(), ...using('delete').reverse()];
  return [...using('get'), ...using('post'), ...using('put'), ...using('get'), ...changing];
}

/** Gives the reply's JSON, and what is wrong with the reply, if anything. */
async function check({ method, responses }, { token }, { url, body }) {
  const response = await server.send(`/api${url}`, {
    method,
    headers: { authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const { status, ok } = response;
  const promised = ok ? responses[status] : document.components.responses.Refusal;
  const schema = promised?.content?.['application/json']?.schema;
  const reply = await (schema ? response.json() : response.body?.cancel());
  if (!promised || status >= 500) return { fault: `status ${status}` };
  return { ok, reply, fault: schema && !ajv.validate(schema, reply) && ajv.errorsText() };
}

it('is a valid OpenAPI document, with the contracts’ limits', async () => {
  const { schema } = document.paths['/schedule'].post.requestBody.content['application/json'];
  const allows = (field, value) => ajv.validate(schema.properties[field], value);

  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect([allows('title', '🎉'.repeat(100)), allows('title', 'a'.repeat(101))]).toEqual([
    true,
    false,
  ]);
  expect([allows('reminderMinutes', 60), allows('reminderMinutes', 61)]).toEqual([true, false]);
});

it(
  'answers requests generated from it, valid and broken, as it says and never with 500',
  { timeout: REQUESTS_EACH * 40_000 },
  async ({ annotate }) => {
    await seedCompany(server.services.database, { now: server.now });
    const [admin, ...colleagues] = await Promise.all(
      SIGN_INS.map(({ email }) => signIn(server, email)),
    );
    // An administrator who demoted herself would be refused everything afterwards.
    const { member } = await admin.get('/me');
    const ids = new KnownIds([member.id, member.roleId]);
    const faults = [];
    const successes = new Map();

    for (const [index, operation] of operationsInOrder().entries()) {
      const { method, path } = operation;
      const name = `${method} ${path}`;
      const collection = path.split('/').findLast((segment) => !segment.startsWith('{'));
      // These end the session or the account of whoever calls them.
      const isFinal = /^(DELETE \/(me|auth\/sessions?)|POST \/me\/departure)$/.test(name);
      const callers = isFinal
        ? [(await foundCompany(server)).admin]
        : colleagues.flatMap((colleague) => [admin, admin, colleague]);
      const requests = fc.sample(
        fc.noBias(requestsFor(operation, { path, ids, now: server.now })),
        {
          seed: SEED * 1000 + index,
          numRuns: REQUESTS_EACH,
        },
      );

      for (const [turn, request] of requests.entries()) {
        const { ok, reply, fault } = await check(
          operation,
          callers[turn % callers.length],
          request,
        );
        if (fault) faults.push(`${fault}: ${method} ${JSON.stringify(request).slice(0, 500)}`);
        successes.set(name, successes.get(name) || ok);
        ids.learn(collection, reply);
      }
    }

    expect(faults).toEqual([]);
    // Requests that were all refused would prove little.
    const unreached = [...successes.keys()].filter((name) => !successes.get(name));
    expect(unreached.length, unreached.join('\n')).toBeLessThan(successes.size / 3);
    await annotate(
      `${successes.size - unreached.length} of ${successes.size} operations succeeded`,
    );
  },
);
