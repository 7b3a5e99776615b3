import { QueryClient, QueryClientContext } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { queryClient } from './queryClient';

/** Over the same caches. It sets `enabled` for each hook's query, as if the hook had said so. */
function clientThatFetches(mayFetch: (data: unknown) => boolean): QueryClient {
  const client = new QueryClient({
    queryCache: queryClient.getQueryCache(),
    mutationCache: queryClient.getMutationCache(),
    defaultOptions: queryClient.getDefaultOptions(),
  });
  client.defaultQueryOptions = (options) => {
    const { enabled = true } = options;
    // A hook's observer passes its options through again, also after its screen has been shown.
    return queryClient.defaultQueryOptions(
      options.queryHash
        ? options
        : { ...options, enabled: ({ state }) => enabled === true && mayFetch(state.data) },
    );
  };
  return client;
}

const offScreenClient = clientThatFetches(() => false);
const aheadClient = clientThatFetches((data) => data === undefined);

interface OnScreenProps {
  shown: boolean;
  /** It is drawn before its first visit, and loads what the device does not have at all. */
  ahead?: boolean;
  children: ReactNode;
}

/**
 * A tab that was left, and a screen under another, stay mounted. Their queries follow the cache but
 * fetch nothing, and those that have gone stale load when they are shown again.
 */
export function OnScreen({ shown, ahead, children }: OnScreenProps): ReactElement {
  const hiddenClient = ahead ? aheadClient : offScreenClient;
  return (
    <QueryClientContext value={shown ? queryClient : hiddenClient}>{children}</QueryClientContext>
  );
}
