// A phone has the app's files, and gets a new release by installing it.
export {};
