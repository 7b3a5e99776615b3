export * from './activity';
export * from './contracts';
export * from './feedback';
export * from './questions';
export * from './state';
export * from './timing';
