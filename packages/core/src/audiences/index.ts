export * from './addresses';
export * from './audience';
