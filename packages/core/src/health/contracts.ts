import { z } from 'zod';

import type { Endpoint } from '../common';

export const MailHealth = z.object({
  status: z.enum(['ok', 'failing', 'quota_spent']),
  /** While it is failing: the codes of the last failure, such as `EAUTH 535 5.7.139`. */
  reason: z.string().nullable(),
});
export type MailHealth = z.infer<typeof MailHealth>;

export const healthApi = {
  check: {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Check that the server can write to its database (503 when it can’t)',
    reply: z.object({ status: z.literal('ok') }),
  },
  mail: {
    method: 'get',
    path: '/health/mail',
    summary: 'Check that e-mail is going out, as an administrator',
    reply: MailHealth,
  },
} as const satisfies Record<string, Endpoint>;
