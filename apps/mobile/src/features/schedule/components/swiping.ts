const PAGING_DISTANCE = 60;

export type OnPage = (pages: 1 | -1) => void;

/** Turns the page if a finger went far enough: to the left for the next one. */
export function pageAfterSwipe(distance: number, onPage: OnPage): void {
  if (Math.abs(distance) > PAGING_DISTANCE) onPage(distance < 0 ? 1 : -1);
}
