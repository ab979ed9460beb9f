import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { createTerrainQueryClient, refetchIncompleteQueries } from '@/lib/terrain/queries';

import { useRetryOnReconnect } from './useRetryOnReconnect';

/** Provides the cache of terrain requests, and repeats failed ones when the network may be back. */
export function TerrainQueriesProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createTerrainQueryClient);

  useRetryOnReconnect(() => refetchIncompleteQueries(queryClient));

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
