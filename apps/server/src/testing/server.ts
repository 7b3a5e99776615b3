import { shiftInstant } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import { notices } from '../features/notices';
import { startTestApp } from './app';

export const START = '2027-03-01T08:00:00.000Z';

/** One app for a test file. Its clock stands at `START` as each test begins. */
export function serveForTests(config = {}) {
  const server = {
    now: START,

    advance(milliseconds) {
      server.now = shiftInstant(server.now, milliseconds);
    },

    /** Opens a person's live stream; `changes` and `closed` fill in as things happen. */
    async follow(person) {
      await server.services.database.drain();
      const response = await server.send('/api/events', {
        headers: { authorization: `Bearer ${person.token}` },
      });
      const stream = { status: response.status, changes: [], closed: false };
      const stop = new AbortController();
      const collector = new WritableStream({
        write: ({ data }) => void stream.changes.push(JSON.parse(data)),
      });
      response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())
        .pipeTo(collector, { signal: stop.signal })
        .then(
          () => (stream.closed = true),
          () => undefined,
        );
      onTestFinished(() => stop.abort());
      return stream;
    },

    /** The kinds of the notices written to a person about one subject, sorted. */
    async noticesTo(person, subjectId) {
      const rows = await server.services.database.connection((db) =>
        db.select().from(notices).where(eq(notices.recipientId, person.id)),
      );
      return rows
        .filter((row) => row.subjectId === subjectId)
        .map(({ kind }) => kind)
        .sort();
    },
  };

  beforeAll(
    async () => void Object.assign(server, await startTestApp({ clock: () => server.now, config })),
  );
  beforeEach(() => void (server.now = START));
  // Vitest passes `meta` on to `operationsReporter`.
  afterAll(({}, { file: { meta } }) => {
    meta.operations = [...(meta.operations ?? []), ...Object.entries(server.operations)];
    return server.stop();
  });
  return server;
}
