import type { ReactElement } from 'react';

import { createLayers } from './layers';
import { QuestionView } from './QuestionView';
import { ToastView } from './ToastView';

const useIsOnTop = createLayers();

/**
 * Shows toasts and questions. A native modal covers everything outside it, so the app and each
 * dialog hold one of these, and only the one mounted last shows anything.
 */
export function TopLayer(): ReactElement | null {
  return useIsOnTop() ? (
    <>
      <ToastView />
      <QuestionView />
    </>
  ) : null;
}
