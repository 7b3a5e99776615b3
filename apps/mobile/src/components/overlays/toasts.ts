import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

function show(toast: Toast): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, toast.kind === 'failure' || toast.action ? LONG_MS : BRIEF_MS);
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showSuccess(message: string, action?: Toast['action']): void {
  show({ kind: 'success', message, action });
}

export function showFailure(message: string): void {
  show({ kind: 'failure', message });
}

export function hideToast(): void {
  clearTimeout(expiry);
  useToast.setState({ toast: null });
}

/** For a new try, which makes the last failure old news. */
export function hideFailure(): void {
  if (useToast.getState().toast?.kind === 'failure') hideToast();
}
