// A browser has its own plural rules.
export {};
