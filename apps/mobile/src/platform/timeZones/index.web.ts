// A browser knows every zone.
export {};
