import type { PlaceInReadingOrder } from './readingOrder.types';

/** A phone orders views by where they are on screen. */
export const placeInReadingOrder: PlaceInReadingOrder = () => undefined;
