import { create } from 'zustand';

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showSuccess(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { kind: 'success', message, action } });
}

export function showFailure(message: string): void {
  useToast.setState({ toast: { kind: 'failure', message } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
