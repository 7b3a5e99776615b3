import type { Link } from '@office/core/links';
import type { SubjectRef } from '@office/core/subjects';
import { useEffect } from 'react';

import { useLinks } from '@/features/links';
import { createRemembered } from '@/hooks/remembered';

const MOST_KEPT = 8;

// Only ids are kept, so that no title stays on the device once its subject is out of reach.
const useOpened = createRemembered<{ subjects: SubjectRef[] }>('opened', { subjects: [] });

export function useRememberOpened({ kind, id }: Partial<SubjectRef>): void {
  useEffect(() => {
    if (!kind || !id) return;
    useOpened.setState(({ subjects }) => ({
      subjects: [{ kind, id }, ...subjects.filter((other) => other.id !== id)].slice(0, MOST_KEPT),
    }));
  }, [kind, id]);
}

export function useOpenedLast(): Link[] | undefined {
  return useLinks(useOpened(({ subjects }) => subjects));
}
