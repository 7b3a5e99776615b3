import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { sessionAddress } from './addresses';
import { deliver } from './delivery';
import { createPacer } from './pacing';
import { openStream } from './stream';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Real streams. Each keeps the pieces that it has carried, with their time and their events. */
function audienceOf(size) {
  const pace = createPacer(Date.now);
  const to = new Set();
  const hub = { subscribe: (subscriber) => to.add(subscriber) && (() => undefined) };
  const began = Date.now();
  const streams = Array.from({ length: size }, (_, index) => {
    const pieces = [];
    const write = (bytes) => {
      const events = Buffer.from(bytes)
        .toString()
        .match(/{.*}/g)
        ?.map((data) => JSON.parse(data));
      if (events) pieces.push({ at: Date.now() - began, events });
    };
    void openStream(hub, [sessionAddress(String(index))]).pipeTo(new WritableStream({ write }));
    return pieces;
  });

  async function hear(change, { cause = null, thenMs = 0 } = {}) {
    deliver(pace, [{ to, change, cause }]);
    await vi.advanceTimersByTimeAsync(thenMs);
  }
  return { streams, hear };
}

const activity = { kind: 'activity', id: randomUUID() };
const signup = { ...activity, countsOnly: true };

async function inARush() {
  const crowd = audienceOf(200);
  for (let count = 0; count < 100; count += 1) await crowd.hear(signup, { thenMs: 100 });
  return crowd;
}

describe('live events', () => {
  it('reach a board of ten at once, however fast they come', async () => {
    const { streams, hear } = audienceOf(10);
    const parentId = randomUUID();
    const times = Array.from({ length: 30 }, (_, turn) => turn * 100);
    for (let turn = 0; turn < times.length; turn += 1) {
      await hear({ kind: 'task', id: randomUUID(), parentId }, { thenMs: 100 });
    }

    for (const pieces of streams) expect(pieces.map(({ at }) => at)).toEqual(times);
  });

  it('of one change to a crowd are spread over a moment', async () => {
    const { streams, hear } = audienceOf(500);
    await hear(activity, { thenMs: 1000 });

    expect(streams.map((pieces) => pieces.length)).toEqual(streams.map(() => 1));
    expect(new Set(streams.map(([{ at }]) => at)).size).toBeGreaterThan(100);
  });

  it('of a rush are merged, and its last change is still told', async () => {
    const { streams } = await inARush();
    await vi.advanceTimersByTimeAsync(120_000);

    for (const pieces of streams) {
      expect(pieces.length).toBeLessThan(10);
      expect(pieces.at(-1).at).toBeGreaterThanOrEqual(9900);
      expect(pieces.at(-1).events).toEqual([signup]);
    }
  });

  it('of an edit do not wait for a rush of sign-ups', async () => {
    const { streams, hear } = await inARush();
    await hear(activity);
    await hear(signup, { thenMs: 250 });

    for (const pieces of streams) {
      expect(pieces.map(({ events }) => events)).toContainEqual([activity]);
    }
  });

  it('never wait when they tell of lost access', async () => {
    const { streams, hear } = await inARush();
    const loss = { ...activity, accessChanged: true };
    await hear(loss);

    for (const pieces of streams) expect(pieces.at(-1).events).toEqual([loss]);
  });

  it('bring a write’s id back at once, to its own session alone', async () => {
    const { streams, hear } = await inARush();
    const writeId = randomUUID();
    await hear(activity, { cause: { sessionId: '0', writeId } });
    expect(streams[0].at(-1).events).toEqual([{ ...activity, writeId }]);

    await vi.advanceTimersByTimeAsync(120_000);
    expect(JSON.stringify(streams.slice(1))).not.toContain(writeId);
  });
});
