import { useId, type ReactElement, type ReactNode } from 'react';

import { ModalLayer } from '@/platform/modalLayer';
import { useIsCovered } from './layers';
import { Portal } from './Portal';
import { ToastView } from './ToastView';

interface LayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the app, and over every layer that opened before it, for as long as it is mounted. */
export function Layer({ title, onClose, children }: LayerProps): ReactElement {
  const id = useId();
  const covered = useIsCovered(id);
  return (
    <Portal id={id}>
      <ModalLayer title={title} onClose={onClose} covered={covered}>
        {children}
        {/* Outside the top layer, the Tab key and screen readers could not reach it. */}
        {!covered && <ToastView />}
      </ModalLayer>
    </Portal>
  );
}
