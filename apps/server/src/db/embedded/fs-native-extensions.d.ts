declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that lasts until the file is closed. False when another holds it. */
  export function tryLock(descriptor: number): boolean;
  export function waitForLock(descriptor: number, options: { shared: boolean }): Promise<void>;
}
