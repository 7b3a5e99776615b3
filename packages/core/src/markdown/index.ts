// An entry of its own, so that the app loads the parser only with a formatted text.
export { headingsIn, type Heading } from './headings';
export * from './parser';
export * from './plainText';
