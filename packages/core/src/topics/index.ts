export * from './contracts';
export * from './poll';
