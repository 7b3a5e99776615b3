import { healthApi } from '@office/core/health';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { z } from 'zod';

import { chooseServer } from '@/api/session';

const HAS_SCHEME = /^[a-z][\w+.-]*:\/\//i;

/** A host name is enough, and so is any link into the app. */
export const ServerAddress = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (HAS_SCHEME.test(typed) ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as office.company.com.' }))
    .transform((url) => new URL(url).origin)
    .refine((origin) => __DEV__ || origin.startsWith('https:'), 'Use an address with https.'),
});

// Not the app's own client, which would take a mistyped address for being offline.
const stranger = create({ timeout: 10_000 });

/** Makes it this phone's server, if one answers there. */
export async function connectTo(origin: string): Promise<boolean> {
  const { path, reply } = healthApi.check;
  const answer = await stranger.get<unknown>(`${origin}/api${path}`).catch(() => undefined);
  if (!reply.safeParse(answer?.data).success) return false;
  await chooseServer(origin);
  onlineManager.setOnline(true);
  return true;
}
