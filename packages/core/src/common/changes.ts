import { dequal } from 'dequal/lite';

/** The fields of `edit` that differ from `stored`. A field left `undefined` is no change. */
export function changedFields<Edit extends object>(
  stored: { [Field in keyof Edit]?: unknown },
  edit: Edit,
): Partial<Edit> {
  const changed = Object.entries(edit).filter(
    ([field, value]) => value !== undefined && !dequal(value, stored[field as keyof Edit]),
  );
  return Object.fromEntries(changed) as Partial<Edit>;
}

export function isEmpty(fields: object): boolean {
  return Object.keys(fields).length === 0;
}

/** The list without an item that it has, or with one that it lacks. */
export function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}
