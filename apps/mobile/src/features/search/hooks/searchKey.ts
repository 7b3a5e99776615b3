import { useShortcut } from '@/navigation/useShortcut';
import { useCommandKey } from '@/platform/commandKey';

/** `/`, or Ctrl+K, which also works while typing. */
export function useSearchKey(isOn: boolean, action: () => void): void {
  useShortcut('/', isOn ? action : undefined);
  useCommandKey('k', isOn ? action : undefined);
}
