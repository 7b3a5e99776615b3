import type { UseIncomingFiles, UseIncomingPictures } from './types';

export const useIncomingFiles: UseIncomingFiles = () => false;
export const useIncomingPictures: UseIncomingPictures = () => undefined;
