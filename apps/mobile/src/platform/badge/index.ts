// A phone marks the app's icon itself while it has notifications, and its screens have no title.
export const showBadge: (count: number) => void = () => undefined;

export const withBadge = (title: string): string => title;
