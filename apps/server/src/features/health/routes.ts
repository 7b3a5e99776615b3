import { healthApi } from '@office/core/health';
import { sql } from 'drizzle-orm';

import { route, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  route(healthApi.check, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),
];
