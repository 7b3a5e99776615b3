import { QueryClient, QueryClientContext } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { queryClient } from './queryClient';

/** Over the same caches. It disables a hook's query, as if the hook had said `enabled: false`. */
class OffScreenClient extends QueryClient {
  // A hook's observer passes its options through again, also after its screen has been shown.
  override defaultQueryOptions: QueryClient['defaultQueryOptions'] = (options) =>
    queryClient.defaultQueryOptions(options.queryHash ? options : { ...options, enabled: false });
}

const offScreenClient = new OffScreenClient({
  queryCache: queryClient.getQueryCache(),
  mutationCache: queryClient.getMutationCache(),
  defaultOptions: queryClient.getDefaultOptions(),
});

interface OnScreenProps {
  shown: boolean;
  children: ReactNode;
}

/**
 * A tab that was left, and a screen under another, stay mounted. Their queries follow the cache but
 * fetch nothing, and those that have gone stale load when they are shown again.
 */
export function OnScreen({ shown, children }: OnScreenProps): ReactElement {
  return (
    <QueryClientContext value={shown ? queryClient : offScreenClient}>
      {children}
    </QueryClientContext>
  );
}
