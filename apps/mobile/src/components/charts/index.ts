export * from './BarChart';
export * from './ProgressRing';
