import { createContext, createElement, use, type ComponentType, type Context } from 'react';

import { Spinner } from './Loaded';

interface Slot<Props> {
  /** Draws the component that the nearest `Provider` holds. */
  View: ComponentType<Props>;
  Provider: Context<ComponentType<Props>>;
}

/** Lets a screen show a component without importing it, so that its code can be loaded later. */
export function createSlot<Props extends object>(
  fallback: ComponentType<Props> = () => <Spinner />,
): Slot<Props> {
  const Provider = createContext(fallback);
  return {
    Provider,
    View: function SlotView(props) {
      return createElement(use(Provider), props);
    },
  };
}
