import { useLayoutEffect, type ReactNode } from 'react';

import { removeLayer, showLayer } from './layers';

/** A browser's modal layer moves itself to the page's root, so the host only keeps its place. */
export function Portal({ id, children }: { id: string; children: ReactNode }): ReactNode {
  useLayoutEffect(() => {
    showLayer(id, null);
    return () => removeLayer(id);
  }, [id]);
  return children;
}
