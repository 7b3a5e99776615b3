import { HOUR, shiftInstant } from '@office/core/common';
import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests, START } from '../../testing/server';

const server = serveForTests();
const CHOICES = ['Noodles', 'Pizza', 'Salad'];

let moderator, olu, gia;
beforeEach(async () => {
  const company = await foundCompany(server);
  moderator = company.admin;
  olu = await company.hire('Olu Owner');
  gia = await company.hire('Gia Guest');
});

async function startPoll(settings = {}) {
  const poll = { choices: CHOICES, ...settings };
  return `/topics/${(await olu.post('/topics', { title: 'Lunch', text: 'Where?', poll })).id}`;
}

const vote = (person, path, ...choices) => person.put(`${path}/vote`, { choices });
const pollFor = async (person, path) => (await person.get(path)).poll;

describe('a poll', () => {
  it('counts each person’s latest vote, also when they all vote at once', async () => {
    const path = await startPoll({ several: true });
    await Promise.all([vote(olu, path, 0, 1), vote(gia, path, 1, 1), vote(moderator, path, 2)]);
    await vote(olu, path, 1, 2);
    await vote(moderator, path);

    expect(await pollFor(gia, path)).toMatchObject({
      counts: [0, 2, 1],
      voterCount: 2,
      myChoices: [1],
    });
    expect((await gia.get(`${path}/voters?choice=2`)).items).toMatchObject([{ id: olu.id }]);
    expect((await gia.get(path)).version).toBe(1);
  });

  it('that is secret shows nothing of others’ votes until it ends, and then only totals', async () => {
    const path = await startPoll({ secret: true, endsAt: shiftInstant(START, HOUR) });
    const untouched = await olu.get(path);
    await vote(gia, path, 1);
    expect(await olu.get(path)).toEqual(untouched);
    expect(await pollFor(gia, path)).toMatchObject({ counts: null, myChoices: [1] });

    server.advance(HOUR);
    expect(await pollFor(olu, path)).toMatchObject({ ended: true, counts: [0, 1, 0] });
    expect((await moderator.refusal('GET', `${path}/voters?choice=1`)).status).toBe(403);
    expect(
      (await olu.refusal('PATCH', path, { poll: { choices: CHOICES, secret: true } })).code,
    ).toBe('poll_ended');
  });

  it('is ended by its author alone, and then refuses a vote', async () => {
    const path = await startPoll();
    expect((await moderator.refusal('POST', `${path}/poll/end`)).status).toBe(403);
    await olu.post(`${path}/poll/end`);

    expect(await gia.refusal('PUT', `${path}/vote`, { choices: [0] })).toMatchObject({
      status: 409,
      code: 'poll_ended',
    });
  });

  it('refuses a vote for other choices or more secrecy than it has by then', async () => {
    const seen = { choices: CHOICES, secret: true };
    const path = await startPoll(seen);
    const voteAsSeen = () => gia.put(`${path}/vote`, { choices: [0], seen });

    for (const change of [{ choices: ['Curry', ...CHOICES] }, { secret: false }]) {
      await olu.patch(path, { poll: { ...seen, ...change } });
      await expect(voteAsSeen()).rejects.toThrow('poll_changed');
    }
    await olu.patch(path, { title: 'Lunch on Friday', poll: seen });
    expect((await voteAsSeen()).poll.myChoices).toEqual([0]);
  });

  it('is fixed by its first vote, except for its end', async () => {
    const path = await startPoll();
    const poll = { choices: ['Tea', 'Coffee'], secret: true };
    await olu.patch(path, { poll });
    await vote(gia, path, 0);

    for (const changed of [null, { ...poll, secret: false }, { ...poll, choices: CHOICES }]) {
      expect((await olu.refusal('PATCH', path, { poll: changed })).code).toBe('has_votes');
    }
    await olu.patch(path, { poll: { ...poll, endsAt: shiftInstant(START, HOUR) } });
    server.advance(HOUR);
    expect((await pollFor(olu, path)).counts).toEqual([1, 0]);
  });

  it.each([
    [{ choices: ['Tea', ' '] }, 'poll.choices'],
    [{ choices: ['Tea', 'tea'] }, 'poll.choices'],
    [{ choices: CHOICES, endsAt: START }, 'poll.endsAt'],
  ])('refuses %j at its field', async (poll, field) => {
    const { fields } = await olu.refusal('POST', '/topics', { title: 'A', text: 'B', poll });
    expect(Object.keys(fields)).toEqual([field]);
  });

  it.each([[[3]], [[0, 1]]])('refuses the vote %j', async (choices) => {
    const refusal = await gia.refusal('PUT', `${await startPoll()}/vote`, { choices });
    expect(refusal).toMatchObject({ status: 400, fields: { choices: expect.any(String) } });
  });
});

it('leads with the outcome that its author or a moderator marks, until that post is removed', async () => {
  const path = await startPoll();
  const { id: postId } = await gia.post(`${path}/posts`, { text: 'Pizza it is' });
  const elsewhere = await olu.post('/topics', { title: 'Other', text: 'Post' });
  expect((await gia.refusal('PUT', `${path}/outcome`, { postId })).status).toBe(403);
  expect((await olu.refusal('PUT', `${path}/outcome`, { postId: elsewhere.id })).status).toBe(400);

  await moderator.put(`${path}/outcome`, { postId });
  expect((await gia.get('/topics?q=lunch')).items).toMatchObject([
    { outcome: { text: 'Pizza it is' } },
  ]);
  await gia.delete(`/posts/${postId}`);
  expect((await gia.get(path)).outcome).toBeNull();
});
