export * from './status';
export * from './subject';
