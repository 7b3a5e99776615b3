import { PAGE_LIMIT } from '@office/core/common';
import { linksApi, type Link, type Links } from '@office/core/links';
import type { SubjectKind, SubjectRef } from '@office/core/subjects';

import { serviceFor } from '@/api/service';
import { pause } from '@/api/waiting';

export const linksService = serviceFor(linksApi);

/** Null for a subject that is unknown, or not the member's to see. */
export type LinkState = Link | 'deleted' | null;

interface Batch {
  ids: string[];
  reply: Promise<Links>;
}

const gathering = new Map<SubjectKind, Batch>();

function startBatch(kind: SubjectKind): Batch {
  const ids: string[] = [];
  const reply = pause(0).then(() => {
    gathering.delete(kind);
    return linksService.list({ query: { kind, id: ids } });
  });
  gathering.set(kind, { ids, reply });
  return { ids, reply };
}

/** The links of one kind that are drawn together are asked for in one request. */
export async function fetchLink({ kind, id }: SubjectRef): Promise<LinkState> {
  const open = gathering.get(kind);
  const { ids, reply } = open && open.ids.length < PAGE_LIMIT ? open : startBatch(kind);
  ids.push(id);
  const { items, deletedIds } = await reply;
  return items.find((link) => link.id === id) ?? (deletedIds.includes(id) ? 'deleted' : null);
}
