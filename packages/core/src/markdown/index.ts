// An entry of its own, so that the app loads the parser only with an article.
export * from './parser';
export * from './plainText';
