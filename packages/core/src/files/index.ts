export * from './contracts';
export * from './file';
