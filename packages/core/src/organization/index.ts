export * from './departments';
export * from './members';
export * from './membership';
export * from './roles';
