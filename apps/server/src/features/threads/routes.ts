import { threadApi } from '@office/core/threads';

import { route, type Route } from '../../http/route';
import { listMembers } from '../organization';
import { addEntry, editEntry, removeEntry } from './entries';
import { listEntries } from './listEntries';
import { seesThread } from './policy';
import { openThread, type ThreadHost } from './thread';

export function threadRoutes(host: ThreadHost): Route[] {
  const api = threadApi(host.kind);
  return [
    route(api.list, async (context, { params, query }) =>
      listEntries(context, await openThread(context, host, params.id), query),
    ),
    route(api.mentionable, async (context, { params, query }) =>
      listMembers(
        context,
        query,
        seesThread(await openThread(context, host, params.id), context.caller),
      ),
    ),
    route(api.add, (context, { params, body }) => addEntry(context, host, params.id, body)),
    route(api.edit, (context, { params, body }) => editEntry(context, host, params.id, body)),
    route(api.remove, (context, { params }) => removeEntry(context, host, params.id)),
  ];
}
