export * from './board';
export * from './calendar';
export * from './columns';
export * from './people';
export * from './report';
