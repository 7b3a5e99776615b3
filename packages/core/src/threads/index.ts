export * from './contracts';
export * from './mentions';
