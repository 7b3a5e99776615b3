import { z } from 'zod';

import type { Endpoint } from '../common';

export const healthApi = {
  check: {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Check that the server reaches its database (503 when it does not)',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
