// A phone has no Escape key.
export {};
