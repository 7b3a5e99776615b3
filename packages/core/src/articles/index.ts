export * from './article';
export * from './contracts';
export * from './formatting';
export * from './matches';
export * from './tags';
