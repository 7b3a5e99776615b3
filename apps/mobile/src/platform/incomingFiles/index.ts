import type { UseIncomingFiles } from './types';

export const useIncomingFiles: UseIncomingFiles = () => false;
