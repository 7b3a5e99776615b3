// An entry of its own, so that the app loads it only to show a comparison.
export * from './compare';
