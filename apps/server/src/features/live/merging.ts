import type { LiveEvent } from '@office/core/live';

/** Events on their way to one stream, with one for each thing that changed. */
export type Merged = Map<string, LiveEvent>;

/** Adds an event. Two about one thing make a mere count only if both are, and the later says who has access. */
export function merge(events: Merged, event: LiveEvent): void {
  const key = `${event.kind} ${event.id} ${event.parentId} ${event.writeId}`;
  const earlier = events.get(key);
  if (!earlier) return void events.set(key, event);
  events.set(key, {
    ...event,
    countsOnly: earlier.countsOnly && event.countsOnly,
    accessChanged: event.accessChanged ?? earlier.accessChanged,
  });
}
