import { randomUUID } from 'node:crypto';

/**
 * A template or a question that is sent without an id is the stored one of the same `name`, if
 * there is one, so that its ticks or its answers are kept.
 */
export function withIds<Name extends string, Sent extends Record<Name, string> & { id?: string }>(
  sent: Sent[],
  stored: Record<NoInfer<Name> | 'id', string>[],
  name: Name,
): (Sent & { id: string })[] {
  const claimed = new Set(sent.map(({ id }) => id));
  return sent.map((thing) => {
    const namesake = stored.find((other) => other[name] === thing[name] && !claimed.has(other.id));
    const id = thing.id ?? namesake?.id ?? randomUUID();
    claimed.add(id);
    return { ...thing, id };
  });
}
