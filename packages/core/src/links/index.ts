export * from './addresses';
export * from './contracts';
export * from './wording';
