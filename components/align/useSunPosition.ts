import { useEffect, useMemo, useState } from 'react';

import { computeSunPosition, type SunPosition } from '@/lib/align/sun';
import type { Coordinates } from '@/lib/geo/coordinates';

/** Below 70° of elevation, the sun's azimuth moves less than 0.1° in this time. */
const UPDATE_INTERVAL_MS = 5000;

export function useSunPosition(position: Coordinates): SunPosition {
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setTime(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => computeSunPosition(position, time), [position, time]);
}
