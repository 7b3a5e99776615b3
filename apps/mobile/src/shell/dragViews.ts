// One module for all of them: what two chunks share, Expo loads before the first screen.
export { BoardColumns } from '@/features/boards/components/BoardColumns';
export { PicturePager } from '@/features/files/components/PicturePager';
export { TimeGrid } from '@/features/schedule/components/TimeGrid';
