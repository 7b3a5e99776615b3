// Safari has no idle callbacks.
const whenIdle = 'requestIdleCallback' in window ? requestIdleCallback : requestAnimationFrame;

export function untilIdle(): Promise<void> {
  return new Promise((resolve) => whenIdle(() => resolve()));
}
