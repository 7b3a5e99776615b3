import type { CardMove, ShownCard } from '@office/core/boards';
import type { FlashListRef } from '@shopify/flash-list';

import type { Point } from '@/components/drag';
import { space } from '@/theme';

export const COLUMN_GAP = 12;
const NARROWEST_COLUMN = 270;
const WIDEST_COLUMN = 460;
/** On a phone, this much of the next column shows. */
const PEEK = 50;
const EDGE = 56;
/** In points a millisecond. */
const FULL_SPEED = 0.8;

/** Stands in a column's list where the lifted card would land. */
export interface Gap {
  id: 'gap';
  height: number;
}

export type ColumnRow = ShownCard | Gap;

export function isGap(row: ColumnRow): row is Gap {
  return row.id === 'gap';
}

/** A column's list, and how far below the board's top it starts. */
export interface ColumnList {
  list: FlashListRef<ColumnRow>;
  top: number;
}

export function columnWidthFor(boardWidth: number, columnCount: number): number {
  const room = boardWidth - 2 * space.medium;
  if (room < 2 * NARROWEST_COLUMN) return columnCount > 1 ? room - PEEK : room;
  const share = (room + COLUMN_GAP) / columnCount - COLUMN_GAP;
  return Math.min(Math.max(Math.floor(share), NARROWEST_COLUMN), WIDEST_COLUMN);
}

export function leftOfColumn(index: number, columnWidth: number): number {
  return space.medium + index * (columnWidth + COLUMN_GAP);
}

export function columnIndexAt(x: number, columnWidth: number, columnCount: number): number {
  const index = Math.floor((x - space.medium + COLUMN_GAP / 2) / (columnWidth + COLUMN_GAP));
  return Math.min(Math.max(index, 0), columnCount - 1);
}

/** How fast to scroll with the pointer at `at` in a view of `length`: faster nearer its edges. */
export function edgeSpeed(at: number, length: number): number {
  const depth = Math.min(at - EDGE, 0) + Math.max(at - (length - EDGE), 0);
  return FULL_SPEED * Math.min(Math.max(depth / EDGE, -1), 1);
}

interface Grabbed {
  card: ShownCard;
  /** In the list's view. */
  top: number;
  height: number;
}

/** The card under a point of a list's view. */
export function cardAt(list: ColumnList['list'], { x, y }: Point): Grabbed | undefined {
  const scrolled = list.getAbsoluteLastScrollOffset();
  for (const [index, card] of (list.props.data ?? []).entries()) {
    const box = list.getLayout(index);
    if (!box || box.y + box.height <= scrolled + y) continue;
    // Past the row's width is the scroll bar.
    return isGap(card) || x > box.width
      ? undefined
      : { card, top: box.y - scrolled, height: box.height };
  }
  return undefined;
}

/** The first card, other than the lifted one, whose middle is below `y` in a list's view. */
export function cardBelow(
  list: ColumnList['list'],
  y: number,
  liftedId: string,
): CardMove['beforeTaskId'] {
  const depth = list.getAbsoluteLastScrollOffset() + y;
  const below = list.props.data?.find((row, index) => {
    const box = list.getLayout(index);
    return box && box.y + box.height / 2 > depth && !isGap(row) && row.id !== liftedId;
  });
  return below?.id ?? null;
}
