export * from './colors';
export * from './fonts';
export * from './metrics';
export * from './room';
export * from './styleFor';
export * from './typography';
