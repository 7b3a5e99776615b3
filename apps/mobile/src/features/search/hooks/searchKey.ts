import { useCommandKey } from '@/platform/commandKey';

/** Ctrl+K, or ⌘K. */
export function useSearchKey(isOn: boolean, action: () => void): void {
  useCommandKey('k', isOn ? action : undefined);
}
