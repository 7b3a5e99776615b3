import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells a component whether it was mounted last, of all those that use it. */
export function createLayers(): () => boolean {
  const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

  return function useIsOnTop() {
    const id = useId();
    useEffect(() => {
      useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useLayers(({ ids }) => ids.at(-1) === id);
  };
}
