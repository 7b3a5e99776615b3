export * from './changes';
export * from './endpoint';
export * from './failure';
export * from './fields';
export * from './paging';
export * from './range';
export * from './search';
export * from './time';
