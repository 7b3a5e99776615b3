import type { View } from 'react-native';

/** Tells the platform which row of its list a reused cell now shows. */
export type PlaceInReadingOrder = (cell: View, index: number) => void;
