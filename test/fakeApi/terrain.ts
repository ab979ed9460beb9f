import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computePositionAlongPath } from '@/lib/geo/geodesy';
import { MAX_PROFILE_LENGTH_KM } from '@/lib/link/limits';
import type { Path } from '@/lib/link/sites';
import { TEST_CLIMATE } from '@/test/fixtures/links';

import { createRejection, createSuccess } from './results';

const SOURCE = { name: 'Test terrain', resolutionM: 30 };

/** 100 m on the prime meridian, rising by 10 m per degree of longitude east or west. */
function computeRampElevationM({ lng }: Coordinates): number | null {
  return 100 + 10 * Math.abs(lng);
}

/** Assign `computeElevationM` (null is a void) or `climate` to serve other data. */
export function createFakeTerrain() {
  const terrain = {
    computeElevationM: computeRampElevationM,
    climate: TEST_CLIMATE,

    getElevation(position: Coordinates) {
      const elevationM = terrain.computeElevationM(position);
      if (elevationM === null) return createRejection('no_terrain_data');
      return createSuccess({ elevationM, source: SOURCE });
    },

    getProfile({ siteA, siteB }: Path, sampleCount: number) {
      const distanceKm = computeDistanceKm(siteA, siteB);
      if (distanceKm > MAX_PROFILE_LENGTH_KM) return createRejection('validation_failed');
      const points = Array.from({ length: sampleCount }, (_, index) => {
        const distKm = (distanceKm * index) / (sampleCount - 1);
        // As on the server, the last point has exactly site B's elevation, wherever site A is.
        const isLast = index === sampleCount - 1;
        const position = isLast ? siteB : computePositionAlongPath(siteA, siteB, distKm);
        return { distKm, elevationM: terrain.computeElevationM(position) };
      });
      const hasData = points.some((point) => point.elevationM !== null);
      return createSuccess({ points, sources: hasData ? [SOURCE] : [] });
    },
  };
  return terrain;
}
