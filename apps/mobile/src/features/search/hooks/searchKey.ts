import { useShortcut } from '@/navigation/useShortcut';

/** `/`, or Ctrl+K, which also works while typing. */
export function useSearchKey(isOn: boolean, action: () => void): void {
  useShortcut('/', isOn ? action : undefined);
  useShortcut('Mod+k', isOn ? action : undefined);
}
