// One module for all of them: what two chunks share, Expo loads before the first screen.
export { BoardColumns } from '@/features/boards/components/BoardColumns';
export { TimeGrid } from '@/features/schedule/components/TimeGrid';
