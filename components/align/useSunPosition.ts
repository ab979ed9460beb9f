import { useMemo } from 'react';

import { useCurrentTime } from '@/context/useCurrentTime';
import { computeSunPosition, type SunPosition } from '@/lib/align/sun';
import type { Coordinates } from '@/lib/geo/coordinates';

/** Below 70° of elevation, the sun's azimuth moves less than 0.1° in two such steps. */
const TIME_RESOLUTION_MS = 4000;

export function useSunPosition(position: Coordinates): SunPosition {
  const timeMs = useCurrentTime(TIME_RESOLUTION_MS);
  return useMemo(() => computeSunPosition(position, new Date(timeMs)), [position, timeMs]);
}
