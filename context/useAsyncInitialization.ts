import { useEffect, useState } from 'react';

/**
 * Calls `initialize` on mount and returns its result, or null until it resolves. A rejection is
 * thrown to the error boundary. `initialize` must keep its identity between renders.
 */
export function useAsyncInitialization<T>(initialize: () => Promise<T>): T | null {
  const [outcome, setOutcome] = useState<{ value: T } | { error: unknown } | null>(null);

  useEffect(() => {
    initialize().then(
      (value) => setOutcome({ value }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [initialize]);

  if (outcome === null) return null;
  if ('error' in outcome) throw outcome.error;
  return outcome.value;
}
