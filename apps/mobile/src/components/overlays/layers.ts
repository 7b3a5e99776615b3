import type { ReactNode } from 'react';
import { create } from 'zustand';

/** What the host draws for each open dialog, sheet and question, from the lowest to the topmost. */
export const useLayers = create<Map<string, ReactNode>>(() => new Map());

/** A layer that is already open keeps its place. */
export function showLayer(id: string, content: ReactNode): void {
  useLayers.setState((layers) => new Map(layers).set(id, content), true);
}

export function removeLayer(id: string): void {
  useLayers.setState((layers) => new Map([...layers].filter(([other]) => other !== id)), true);
}

export function useIsCovered(id: string): boolean {
  return useLayers((layers) => layers.has(id) && [...layers.keys()].at(-1) !== id);
}
