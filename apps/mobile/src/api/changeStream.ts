import { CATCH_UP_HEADER, HEARTBEAT_MS, liveApi, LiveEvent } from '@office/core/live';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { useSession } from './session';
import { pause } from './waiting';

const LONGEST_SILENCE_MS = 1.5 * HEARTBEAT_MS;

interface StreamListener {
  /** The server has answered, with a stream or with a refusal. */
  onAnswer: (catchUpAfterMs: number) => void;
  /** Events that arrive together are handed over together. */
  onEvents: (events: LiveEvent[]) => void;
}

/** Resolves when the server ends or refuses the stream. Rejects when it fails, or is not reached. */
export async function readChanges(
  { onAnswer, onEvents }: StreamListener,
  stop: AbortSignal,
): Promise<void> {
  const { server, token } = useSession.getState();
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  const decoder = new TextDecoder();
  const events: LiveEvent[] = [];
  const parser = createParser({
    onEvent({ data }) {
      // A newer server may name kinds that this app has no screen for.
      const event = LiveEvent.safeParse(JSON.parse(data));
      if (event.success) events.push(event.data);
    },
  });

  let silence = setTimeout(hangUp, LONGEST_SILENCE_MS);
  stop.addEventListener('abort', hangUp);
  try {
    const response = await fetch(`${server}/api${liveApi.stream.path}`, {
      headers: { accept: liveApi.stream.replyType, authorization: `Bearer ${token}` },
      signal: connection.signal,
    });
    const busyFor = Number(response.headers.get('retry-after'));
    if (busyFor > 0 && response.status === 503) return await pause(busyFor * 1000);
    if (response.status >= 500) throw new Error('The server can’t open a stream for now');
    onAnswer(Number(response.headers.get(CATCH_UP_HEADER)) || 0);
    if (!response.ok || !response.body) return;

    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(hangUp, LONGEST_SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      if (events.length > 0) onEvents(events.splice(0));
    }
  } finally {
    clearTimeout(silence);
    stop.removeEventListener('abort', hangUp);
    hangUp();
  }
}
