export function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Doubles with each failure. Partly random, so that a company's devices don't all return at once. */
export function backoff(failures: number, firstMs: number, longestMs: number): number {
  return (Math.min(firstMs * 2 ** failures, longestMs) * (1 + Math.random())) / 2;
}
