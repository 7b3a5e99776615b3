// The views that need Gesture Handler and Reanimated.
export { BoardColumns } from '@/features/boards/components/BoardColumns';
export { PicturePager } from '@/features/files/components/PicturePager';
export { TimeGrid } from '@/features/schedule/components/TimeGrid';
