export * from './contracts';
export * from './email';
export * from './signInLink';
