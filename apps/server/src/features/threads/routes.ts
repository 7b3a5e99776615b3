import type { SubjectRef } from '@office/core/subjects';
import { threadApi } from '@office/core/threads';

import type { MemberContext } from '../../http/context';
import { route, type Route } from '../../http/route';
import { listMembers } from '../organization';
import type { Subject } from '../subjects';
import { addEntry, editEntry, reactToEntry, removeEntry } from './entries';
import { listEntries } from './listEntries';
import { seesThread } from './policy';
import { hasThread, openThread, type ThreadedSubject } from './thread';

/** Lists the things that were made from a subject, of those that the caller sees. */
type ListMade = (context: MemberContext, from: SubjectRef) => Promise<unknown[]>;

function routesOf(subject: ThreadedSubject, listMade: ListMade): Route[] {
  const api = threadApi(subject.thread.kind);
  return [
    route(api.list, async (context, { params: { id }, query }) => {
      const thread = await openThread(context, subject, id);
      const [page, made] = await Promise.all([
        listEntries(context, thread, query),
        listMade(context, { kind: subject.kind, id }),
      ]);
      return { ...page, madeCount: made.length };
    }),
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

export function threadRoutes(subjects: Subject[], listMade: ListMade): Route[] {
  return subjects.filter(hasThread).flatMap((subject) => routesOf(subject, listMade));
}
