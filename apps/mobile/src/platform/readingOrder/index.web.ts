import type { PlaceInReadingOrder } from './types';

const indexes = new WeakMap<Element, number>();
const indexOf = (cell: Element): number => indexes.get(cell) ?? 0;

function precedes(one: Element, other: Element): boolean {
  return Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/** An element that is moved loses the focus, so the others are moved around the one that has it. */
function sortCells(list: Element): void {
  const cells = [...list.children].sort((one, other) => indexOf(one) - indexOf(other));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused < 0 ? Math.floor(cells.length / 2) : focused;
  const pairs = cells.slice(1).map((lower, index) => ({ upper: cells[index] as Element, lower }));

  for (const { upper, lower } of pairs.slice(still)) {
    if (precedes(lower, upper)) upper.after(lower);
  }
  for (const { upper, lower } of pairs.slice(0, still).reverse()) {
    if (precedes(lower, upper)) lower.before(upper);
  }
}

/** The Tab key and screen readers follow the markup, wherever its elements are drawn. */
export const placeInReadingOrder: PlaceInReadingOrder = (view, index) => {
  const cell = view as unknown as Element;
  indexes.set(cell, index);
  // By then, the other cells of this render have told their places too.
  queueMicrotask(() => cell.parentElement && sortCells(cell.parentElement));
};
