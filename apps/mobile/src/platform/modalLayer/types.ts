import type { ReactNode } from 'react';

/** A layer over the whole app, which keeps the focus and a screen reader to itself. */
export interface ModalLayerProps {
  title: string;
  /** Called for Escape, Android's Back and VoiceOver's scrub. */
  onClose: () => void;
  /** Another layer lies over this one. */
  covered: boolean;
  children: ReactNode;
}
