import { deviceStorage } from './session';

interface ExpiringValue<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** A value that the device keeps through reloads and sign-outs, for `lifetimeMs` after each write. */
export function expiringValue<Value>(key: string, lifetimeMs: number): ExpiringValue<Value> {
  const remove = (): Promise<void> => deviceStorage.remove(key);

  async function read(): Promise<Value | undefined> {
    const text = await deviceStorage.read(key);
    if (!text) return undefined;
    const { value, expiresAt } = JSON.parse(text) as { value: Value; expiresAt: number };
    if (expiresAt > Date.now()) return value;
    await remove();
    return undefined;
  }

  function write(value: Value): Promise<void> {
    return deviceStorage.write(key, JSON.stringify({ value, expiresAt: Date.now() + lifetimeMs }));
  }

  return { read, write, remove };
}
