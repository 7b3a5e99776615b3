import { healthApi } from '@office/core/health';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { z } from 'zod';

import { TIMEOUT_MS } from '@/api/http';
import { chooseServer } from '@/api/session';
import { i18n } from '@/i18n';

const HAS_SCHEME = /^[a-z][\w+.-]*:\/\//i;

/** A host name is enough, and so is any link into the app. */
export const ServerAddress = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (HAS_SCHEME.test(typed) ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: () => i18n.t('auth:server.malformed') }))
    .transform((url) => new URL(url).origin)
    .refine((origin) => __DEV__ || origin.startsWith('https:'), {
      error: () => i18n.t('auth:server.insecure'),
    }),
});

// Not the app's own client, which would take a mistyped address for being offline.
const stranger = create({ timeout: TIMEOUT_MS });

/** Makes it this phone's server, if one answers there. */
export async function connectTo(origin: string): Promise<boolean> {
  const { path, reply } = healthApi.check;
  const answer = await stranger.get<unknown>(`${origin}/api${path}`).catch(() => undefined);
  if (!reply.safeParse(answer?.data).success) return false;
  await chooseServer(origin);
  onlineManager.setOnline(true);
  return true;
}
