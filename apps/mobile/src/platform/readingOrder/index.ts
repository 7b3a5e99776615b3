import type { PlaceInReadingOrder } from './types';

/** A phone orders views by where they are on screen. */
export const placeInReadingOrder: PlaceInReadingOrder = () => undefined;
