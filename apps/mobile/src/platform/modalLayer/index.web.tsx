import { useEffect, useRef, useState, type ReactElement } from 'react';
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

  // Until this layer is shown, one that lies under it takes the focus back.
  const content = useRef<Modal>(null);
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const element = content.current as HTMLElement | null;
    if (isShown) element?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
  }, [isShown]);

  return (
    <Modal
      ref={content}
      transparent
      aria-label={title}
      aria-hidden={covered}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** A browser announces a dialog by itself. */
export function announceHeading(): void {}

export const autoFocusProps = { dataSet: { autofocus: '' } };
