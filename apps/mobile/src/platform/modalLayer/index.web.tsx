import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './types';

export function ModalLayer({ title, onClose, covered, children }: ModalLayerProps): ReactElement {
  // `Modal` gives the focus back to what opened it, but forgets that when a field has `autoFocus`.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );

  return (
    <Modal transparent aria-label={title} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** A browser announces a dialog by itself. */
export function announceHeading(): void {}
