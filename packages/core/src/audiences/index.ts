export * from './addresses';
export * from './audience';
export * from './contracts';
