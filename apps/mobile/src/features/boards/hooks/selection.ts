import { useCallback, useMemo, useState } from 'react';

export interface Selection {
  ids: ReadonlySet<string>;
  select: (ids: string[], isSelected: boolean) => void;
}

/** The selection is missing until selecting is switched on. */
export function useSelection(): [Selection | undefined, (isSelecting: boolean) => void] {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const select = useCallback((changed: string[], isSelected: boolean) => {
    setIds((before) => {
      const after = new Set(before);
      for (const id of changed) after[isSelected ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  return [
    useMemo(() => ids && { ids, select }, [ids, select]),
    (isSelecting) => setIds(isSelecting ? new Set() : undefined),
  ];
}
