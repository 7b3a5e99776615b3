export * from './article';
export * from './confirmations';
export * from './contracts';
export * from './formatting';
export * from './revisions';
export * from './tags';
