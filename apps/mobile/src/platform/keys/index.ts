// A phone has no keys to bind.
export const onKey: (key: string, action: () => void) => () => void = () => () => undefined;

export const rowProps = {};
