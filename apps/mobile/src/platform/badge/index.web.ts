let shownCount = 0;
let plainTitle = document.title;

export function withBadge(title: string): string {
  plainTitle = title;
  return shownCount > 0 ? `(${shownCount}) ${title}` : title;
}

/** Shows a count in the tab's title and, once the app is installed, on its icon. */
export function showBadge(count: number): void {
  shownCount = count;
  document.title = withBadge(plainTitle);
  // iOS refuses until the app may notify.
  if ('setAppBadge' in navigator) navigator.setAppBadge(count).catch(() => undefined);
}
