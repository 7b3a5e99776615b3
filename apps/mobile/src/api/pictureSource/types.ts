import type { ImageSource } from 'expo-image';

/** Reaches a picture under `/api` with the session's token. Null while there is nothing to show. */
export type UsePictureSource = (path: string) => ImageSource | null;
