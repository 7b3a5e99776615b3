export * from './address';
export * from './picture';
