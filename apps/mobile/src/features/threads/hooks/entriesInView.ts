import type { Entry } from '@office/core/threads';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

import type { Stretch } from './place';

/** An entry's row ends in this much padding, which need not be in view. */
const BLANK_END = 24;

type Viewable = ViewToken<Entry | undefined>[];

function endsInView(list: FlashListRef<Entry>, index: number): boolean {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const foot = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return list.getFirstItemOffset() + y + height - BLANK_END <= foot;
}

function stretchOf(list: FlashListRef<Entry> | null, viewable: Viewable): Stretch | undefined {
  const rows = viewable
    .flatMap(({ item, index }) => (item && index !== null ? { number: item.number, index } : []))
    .sort((one, other) => one.number - other.number);
  const [first, last] = [rows[0], rows.at(-1)];
  if (!list || !first || !last) return undefined;
  const lastWhole = endsInView(list, last.index) ? last.number : last.number - 1;
  return { first: first.number, last: last.number, lastWhole };
}

/** Gives a function to call as the list scrolls, and with its viewable rows when those change. */
export function useEntriesInView(
  list: RefObject<FlashListRef<Entry> | null>,
  onChange: (inView: Stretch | undefined) => void,
): (viewable?: Viewable) => void {
  const last = useRef<{ viewable: Viewable; stretch?: Stretch }>({ viewable: [] });
  return (changed) => {
    const viewable = changed ?? last.current.viewable;
    const stretch = stretchOf(list.current, viewable);
    if (changed || stretch?.lastWhole !== last.current.stretch?.lastWhole) onChange(stretch);
    last.current = { viewable, stretch };
  };
}
