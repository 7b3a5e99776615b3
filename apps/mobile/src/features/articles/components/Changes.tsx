import { lazy, Suspense, type ReactElement } from 'react';

import { Spinner } from '@/components';

import type { ChangesProps } from './ChangedPassages';

// The web build loads the code that compares texts only when there is something to compare.
const ChangedPassages = lazy(() => import('./ChangedPassages'));

/** What differs between two revisions of an article. */
export function Changes(props: ChangesProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <ChangedPassages {...props} />
    </Suspense>
  );
}
