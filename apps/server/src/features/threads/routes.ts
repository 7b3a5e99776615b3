import { threadApi } from '@office/core/threads';

import { route, type Route } from '../../http/route';
import { listMembers } from '../organization';
import type { Subject } from '../subjects';
import { addEntry, editEntry, reactToEntry, removeEntry } from './entries';
import { listEntries } from './listEntries';
import { seesThread } from './policy';
import { hasThread, openThread, type ThreadedSubject } from './thread';

function routesOf(subject: ThreadedSubject): Route[] {
  const api = threadApi(subject.thread.kind);
  return [
    route(api.list, async (context, { params, query }) =>
      listEntries(context, await openThread(context, subject, params.id), query),
    ),
    route(api.mentionable, async (context, { params, query }) =>
      listMembers(
        context,
        query,
        seesThread(await openThread(context, subject, params.id), context.caller),
      ),
    ),
    route(api.add, (context, { params, body }) => addEntry(context, subject, params.id, body)),
    route(api.edit, (context, { params, body }) => editEntry(context, subject, params.id, body)),
    route(api.react, (context, { params, body }) =>
      reactToEntry(context, subject, params.id, body),
    ),
    route(api.remove, (context, { params }) => removeEntry(context, subject, params.id)),
  ];
}

export function threadRoutes(subjects: Subject[]): Route[] {
  return subjects.filter(hasThread).flatMap(routesOf);
}
