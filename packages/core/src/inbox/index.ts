export * from './contracts';
export * from './wording';
