import { describe, expect, it } from 'vitest';

import { createQueue } from './queue';

/** A queue on a clock that the test moves. Each request holds its connection until it is ended. */
function queueOf(connections) {
  const scene = { now: 0, started: [], refused: {} };
  const queue = createQueue(connections, () => scene.now);
  const ends = [];
  const settle = async () => {
    for (let loop = 0; loop < 3; loop += 1) await new Promise(setImmediate);
  };

  scene.send = (kind, names, client = new AbortController()) => {
    for (const name of names.split(' ')) {
      const work = () => new Promise((end) => scene.started.push(name) && ends.push(end));
      queue(kind, client, work).catch(({ code }) => (scene.refused[name] = code));
    }
    return settle();
  };
  scene.finish = async (count = 1) => {
    for (let ended = 0; ended < count; ended += 1) await settle(ends.shift()());
  };
  return scene;
}

describe('the wait for the database', () => {
  it('lets writes go before reads, but not for ever', async () => {
    const scene = queueOf(1);
    await scene.send('read', 'r1 r2 r3');
    await scene.send('write', 'w1 w2 w3 w4 w5');
    await scene.finish(8);

    expect(scene.started.join(' ')).toBe('r1 w1 w2 w3 w4 r2 w5 r3');
  });

  it('keeps connections for reads while writes are stuck', async () => {
    const scene = queueOf(4);
    await scene.send('write', 'w1 w2 w3 w4');
    await scene.send('read', 'r1');

    expect(scene.started.join(' ')).toBe('w1 w2 w3 r1');
    await scene.finish(5);
  });

  it('does not run a request whose client has gone', async () => {
    const scene = queueOf(1);
    const client = new AbortController();
    await scene.send('write', 'w1');
    await scene.send('write', 'gone', client);
    await scene.send('write', 'w2');
    client.abort();
    await scene.finish(2);

    expect(scene).toMatchObject({ started: ['w1', 'w2'], refused: { gone: 'abandoned' } });
  });

  it('serves the newest read first behind a backlog, and writes always in order', async () => {
    const scene = queueOf(1);
    await scene.send('write', 'w1 w2');
    await scene.send('read', 'old');
    scene.now = 1000;
    await scene.send('write', 'w3');
    await scene.send('read', 'new');
    await scene.finish(5);

    expect(scene.started.join(' ')).toBe('w1 w2 w3 new old');
  });

  it('ends after five seconds, and is then short until the overload has passed', async () => {
    const scene = queueOf(1);
    await scene.send('write', 'first overdue');
    scene.now = 4000;
    await scene.send('write', 'late');
    expect(scene.refused).toEqual({});

    scene.now = 5001;
    await scene.send('write', 'fresh');
    await scene.finish(2);
    await scene.send('write', 'next patient');
    scene.now = 9000;
    await scene.finish(2);

    expect(scene.refused).toEqual({ overdue: 'busy', late: 'busy' });
    expect(scene.started.join(' ')).toBe('first fresh next patient');
  });
});
