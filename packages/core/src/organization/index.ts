export * from './changeLog';
export * from './departments';
export * from './members';
export * from './membership';
export * from './phone';
export * from './roles';
export * from './somePeople';
export * from './tree';
