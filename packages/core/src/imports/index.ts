export * from './columns';
export * from './people';
export * from './report';
