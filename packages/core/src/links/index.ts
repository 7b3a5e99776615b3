export * from './addresses';
export * from './contracts';
