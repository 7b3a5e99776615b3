import { describe, expect, it } from 'vitest';

import { createAdmission } from './admission';

const inDepartment = (departmentId) => ({ account: { id: 'ada' }, caller: { departmentId } });

/** A session that has made one request, as a member of Sales. */
async function knownSession(requestsPerMinute = 100) {
  const scene = { identity: inDepartment('sales'), events: [] };
  const admit = createAdmission(async () => {
    await new Promise(setImmediate);
    scene.events.push('identified');
    return structuredClone(scene.identity);
  }, requestsPerMinute);

  scene.request = (endpoint = { method: 'get' }, answer = (departmentId) => departmentId) => {
    scene.events = [];
    return admit({}, { endpoint, authorization: 'Bearer token' }, async ({ caller }) => {
      scene.events.push(`works for ${caller.departmentId}`);
      return answer(caller.departmentId);
    });
  };
  await scene.request();
  return scene;
}

describe('a read', () => {
  it('starts while its caller is identified, and runs once', async () => {
    const scene = await knownSession();

    expect(await scene.request()).toBe('sales');
    expect(scene.events).toEqual(['works for sales', 'identified']);
  });

  it('is redone for a caller who has changed', async () => {
    const scene = await knownSession();
    scene.identity = inDepartment('legal');

    expect(await scene.request()).toBe('legal');
    await scene.request();
    expect(scene.events).toEqual(['works for legal', 'identified']);
  });

  it('is refused only for who its caller is now', async () => {
    const scene = await knownSession();
    const forLegal = (id) =>
      id === 'legal' ? 'the contract' : Promise.reject(new Error('hidden'));

    await expect(scene.request(undefined, forLegal)).rejects.toThrow('hidden');
    scene.identity = inDepartment('legal');
    expect(await scene.request(undefined, forLegal)).toBe('the contract');
  });

  it.each([
    [401, null, 100],
    [403, { account: { id: 'ada' }, caller: null }, 100],
    [429, inDepartment('sales'), 1],
  ])(
    'gives nothing with a %i, and the next is not even started',
    async (status, identity, limit) => {
      const scene = await knownSession(limit);
      scene.identity = identity;

      await expect(scene.request()).rejects.toMatchObject({ status });
      await expect(scene.request()).rejects.toMatchObject({ status });
      expect(scene.events).toEqual(['identified']);
    },
  );
});

it.each([{ method: 'post' }, { method: 'get', replyType: 'image/*' }])(
  'identifies the caller before anything is done for %j',
  async (endpoint) => {
    const scene = await knownSession();
    await scene.request(endpoint);

    expect(scene.events).toEqual(['identified', 'works for sales']);
  },
);
