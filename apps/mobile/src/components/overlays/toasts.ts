import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { queryClient } from '@/api/queryClient';

export const SLIDE_MS = 200;
const GLANCE_MS = 1500;
const BRIEF_MS = 3000;
const LONG_MS = 8000;

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;
let shownAt = 0;

function hideIn(milliseconds: number): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, Math.max(0, milliseconds));
}

function show(toast: Toast): void {
  shownAt = Date.now();
  hideIn(toast.kind === 'failure' || toast.action ? LONG_MS : BRIEF_MS);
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

// A later write that succeeds ends a failure's toast, once there has been time to see that.
queryClient.getMutationCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  if (useToast.getState().toast?.kind === 'failure' && event.mutation.state.submittedAt > shownAt) {
    hideIn(shownAt + GLANCE_MS - Date.now());
  }
});
