export * from './EntryScreen';
export * from './LoadedScreen';
export * from './Screen';
export * from './Scroll';
