import { healthApi } from '@office/core/health';

import { assertWritable } from '../../db/writable';
import { route, type Route } from '../../http/route';
import { mailHealth } from '../../mail/pace';
import { requirePermission } from '../organization';

export const healthRoutes: Route[] = [
  route(healthApi.check, async ({ db }) => {
    await assertWritable((statement) => db.execute(statement));
    return { status: 'ok' as const };
  }),
  route(healthApi.mail, (context) => {
    requirePermission(context.caller, 'manage_org');
    return mailHealth(context, context.config.mailLimits);
  }),
];
