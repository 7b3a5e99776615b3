export * from './language';
export * from './names';
export * from './translator';
