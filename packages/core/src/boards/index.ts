export * from './board';
export * from './cards';
export * from './contracts';
export * from './due';
export * from './progress';
export * from './report';
export * from './task';
