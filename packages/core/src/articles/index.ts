export * from './article';
export * from './tags';
