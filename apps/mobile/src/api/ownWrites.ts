import { WRITE_ID_HEADER } from '@office/core/live';
import { randomUUID } from 'expo-crypto';

import { thisMoment, type Moment } from './refresh';
import { pause } from './waiting';

const REMEMBERED = 100;

/** When each of the latest writes was answered, oldest first. */
const answers = new Map<string, Promise<Moment | undefined>>();

async function answerTo(reply: Promise<unknown>): Promise<Moment | undefined> {
  // A write that failed has no such moment, since the server may still carry it out.
  const moment = await reply.then(thisMoment, () => undefined);
  // Lets the mutation's callbacks run first: they show the reply, or leave a deleted thing's screen.
  await pause(0);
  return moment;
}

/** Sends a write under an id, which comes back on the live events that it causes. */
export function sendNamed<Reply>(
  send: (headers: Record<string, string>) => Promise<Reply>,
): Promise<Reply> {
  const writeId = randomUUID();
  const reply = send({ [WRITE_ID_HEADER]: writeId });
  answers.set(writeId, answerTo(reply));
  for (const old of [...answers.keys()].slice(0, -REMEMBERED)) answers.delete(old);
  return reply;
}

/** Waits for the answer to a write of this app's. Another tab's write is not known here. */
export async function whenAnswered(writeId: string): Promise<Moment | undefined> {
  return answers.get(writeId);
}
