import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { QuestionView } from './QuestionView';
import { ToastView } from './ToastView';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and questions. A native modal covers everything outside it, so the app and each
 * dialog hold one of these, and only the one mounted last shows anything.
 */
export function TopLayer(): ReactElement | null {
  const id = useId();
  const isOnTop = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return isOnTop ? (
    <>
      <ToastView />
      <QuestionView />
    </>
  ) : null;
}
