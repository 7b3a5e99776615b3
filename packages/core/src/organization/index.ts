export * from './departments';
export * from './log';
export * from './members';
export * from './membership';
export * from './phone';
export * from './roles';
export * from './tree';
