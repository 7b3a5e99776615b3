import { healthApi } from '@office/core/health';

import { assertWritable } from '../../db/writable';
import { route, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  route(healthApi.check, async ({ db }) => {
    await assertWritable((statement) => db.execute(statement));
    return { status: 'ok' as const };
  }),
];
