import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { foundTeam, historyOf, layoutOf } from './testing/team';

const server = serveForTests();

let team, lead, sam;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam } = team);
});

async function taskWithSteps(texts) {
  const board = await team.boardWith(['Plan']);
  const task = board.cards.Plan;
  const steps = [];
  for (const text of texts) {
    const step = await sam.post(`${task.path}/checklist`, { text });
    steps.push({ ...step, path: `${task.path}/checklist/${step.id}` });
  }
  return { board, task, steps };
}

const textsOf = async ({ path }) => (await sam.get(path)).checklist.map(({ text }) => text);

describe('a step', () => {
  it('refuses a stale text, which a tick never makes', async () => {
    const { task, steps } = await taskWithSteps(['Draft']);
    const [{ path, version }] = steps;
    await sam.patch(path, { done: true });
    await lead.patch(path, { text: 'Mine', version });

    expect(await sam.refusal('PATCH', path, { text: 'Theirs', version })).toMatchObject({
      status: 409,
      code: 'conflict',
    });
    expect(await sam.patch(path, { done: false, version })).toMatchObject({ done: false });
    expect(await textsOf(task)).toEqual(['Mine']);
  });

  it('moves within its checklist, and is counted on the card', async () => {
    const { board, task, steps } = await taskWithSteps([...'ABC']);
    await sam.patch(steps[2].path, { position: 0, done: true });
    await sam.patch(steps[0].path, { position: 2 });
    await sam.post(`${task.path}/checklist`, { text: 'D' });

    expect(await textsOf(task)).toEqual([...'CBAD']);
    expect(await sam.refusal('PATCH', steps[0].path, { position: 4 })).toHaveProperty(
      'fields.position',
    );
    expect((await sam.get(board.path)).tasks).toMatchObject([{ stepCount: 4, doneStepCount: 1 }]);
  });

  it('becomes one task, which keeps a text that is too long for a title', async () => {
    const long = '🎉'.repeat(150);
    const { board, task, steps } = await taskWithSteps(['Book a room', long]);
    await sam.patch(steps[1].path, { done: true });

    const made = await sam.post(`${steps[0].path}/task`);
    expect(await sam.post(`${steps[0].path}/task`)).toEqual(made);
    const { title, description } = await sam.post(`${steps[1].path}/task`);
    expect([title, description]).toEqual([`${'🎉'.repeat(99)}…`, long]);
    expect(await layoutOf(sam, board)).toEqual([['Plan', 'Book a room'], [], [title]]);
    expect(await textsOf(task)).toEqual([]);
    expect(await historyOf(sam, task)).toContainEqual(['stepMadeTask', 'Book a room', null]);
  });
});
