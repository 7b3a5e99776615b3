export * from './contracts';
export * from './item';
export * from './repeats';
