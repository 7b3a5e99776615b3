import { Change, HEARTBEAT_MS, liveApi } from '@office/core/live';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { useSession } from './session';

const LONGEST_SILENCE_MS = 1.5 * HEARTBEAT_MS;

interface StreamListener {
  /** The server has answered, with a stream or with a refusal. */
  onAnswer: () => void;
  onChange: (change: Change) => void;
}

/** Resolves when the server ends or refuses the stream. Rejects when the connection is lost. */
export async function readChanges(
  { onAnswer, onChange }: StreamListener,
  stop: AbortSignal,
): Promise<void> {
  const { server, token } = useSession.getState();
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      // A newer server may name kinds that this app has no screen for.
      const change = Change.safeParse(JSON.parse(data));
      if (change.success) onChange(change.data);
    },
  });

  let silence = setTimeout(hangUp, LONGEST_SILENCE_MS);
  stop.addEventListener('abort', hangUp);
  try {
    const response = await fetch(`${server}/api${liveApi.stream.path}`, {
      headers: { accept: liveApi.stream.replyType, authorization: `Bearer ${token}` },
      signal: connection.signal,
    });
    onAnswer();
    if (!response.ok || !response.body) return;

    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(hangUp, LONGEST_SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(silence);
    stop.removeEventListener('abort', hangUp);
    hangUp();
  }
}
