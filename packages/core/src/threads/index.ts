export * from './contracts';
export * from './mentions';
export * from './reactions';
