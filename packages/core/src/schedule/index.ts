export * from './availability';
export * from './calendar';
export * from './contracts';
export * from './item';
export * from './reminders';
export * from './repeats';
export * from './series';
export * from './spans';
