import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

/** False from a change of `value` until it has stayed the same for `delayMs`. True on mount. */
export function useIsSettled(value: unknown, delayMs: number): boolean {
  const [settledValue, setSettledValue] = useState(value);
  const settleValue = useMemo(() => debounce(setSettledValue, delayMs), [delayMs]);

  useEffect(() => {
    if (value !== settledValue) settleValue(value);
    return () => settleValue.cancel();
  }, [settleValue, settledValue, value]);

  return value === settledValue;
}
