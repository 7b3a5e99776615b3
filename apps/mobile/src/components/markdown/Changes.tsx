import { lazy, Suspense, type ReactElement } from 'react';

import { Spinner } from '@/components';

import type { ChangesProps } from './types';

const ChangedPassages = lazy(() =>
  import('./parsingViews').then((views) => ({ default: views.ChangedPassages })),
);

/** What differs between two revisions of a text. */
export function Changes(props: ChangesProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <ChangedPassages {...props} />
    </Suspense>
  );
}
