import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createTerrainQueryClient, refetchIncompleteQueries } from '@/lib/terrain/queries';

import { useServices } from './services';

/** Provides the cache of terrain requests, and repeats failed ones when the network may be back. */
export function TerrainQueriesProvider({ children }: PropsWithChildren): ReactElement {
  const { network, appState } = useServices();
  const [queryClient] = useState(createTerrainQueryClient);

  useEffect(() => {
    function retryWhenAvailable(isAvailable: boolean): void {
      if (isAvailable) refetchIncompleteQueries(queryClient);
    }
    const unsubscribeNetwork = network.subscribe(retryWhenAvailable);
    const unsubscribeAppState = appState.subscribe(retryWhenAvailable);
    return () => {
      unsubscribeNetwork();
      unsubscribeAppState();
    };
  }, [appState, network, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
