import { QueryClient } from '@tanstack/query-core';

import type { ApiClient } from '@/lib/api/client';
import type { ApiProblem, ApiResult } from '@/lib/api/problem';
import type { ClimateResponse, ElevationResponse } from '@/lib/api/types';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeMidpoint } from '@/lib/geo/geodesy';
import type { Path } from '@/lib/link/sites';

import { computeSampleCount, type Profile } from './profile';

/** How long a query keeps polling for a tile that the server is downloading. */
const MAX_DOWNLOAD_WAIT_MS = 5 * 60_000;

class TerrainRequestError extends Error {
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem) {
    super(`The terrain request failed with problem kind "${problem.kind}".`);
    this.problem = problem;
  }
}

/** The reason for which a terrain query rejected. */
export function getTerrainProblem(error: unknown): ApiProblem | null {
  return error instanceof TerrainRequestError ? error.problem : null;
}

function getPollIntervalMs(error: unknown): number | null {
  const problem = getTerrainProblem(error);
  return problem?.kind === 'pending' ? problem.retryAfterMs : null;
}

/** A cache whose queries poll while the server downloads terrain, and fail on any other problem. */
export function createTerrainQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        structuralSharing: false,
        retry: (failureCount, error) => {
          const intervalMs = getPollIntervalMs(error);
          return intervalMs !== null && failureCount * intervalMs < MAX_DOWNLOAD_WAIT_MS;
        },
        retryDelay: (_failureCount, error) => getPollIntervalMs(error) ?? 0,
      },
    },
  });
}

/** Repeats the observed queries that failed or that returned a profile with gaps. */
export function refetchIncompleteQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ type: 'active', stale: true });
}

export interface TerrainQuery<T> {
  queryKey: readonly unknown[];
  queryFn: (context: { signal: AbortSignal }) => Promise<T>;
}

function getValueOrThrow<T>(result: ApiResult<T>): T {
  if (!result.ok) throw new TerrainRequestError(result.problem);
  return result.value;
}

export function createPathKey(name: string, { siteA, siteB }: Path): readonly unknown[] {
  return [name, siteA.lat, siteA.lng, siteB.lat, siteB.lng];
}

export function createElevationQuery(
  api: ApiClient,
  position: Coordinates,
): TerrainQuery<ElevationResponse> {
  return {
    queryKey: ['elevation', position.lat, position.lng],
    queryFn: async ({ signal }) => getValueOrThrow(await api.getElevation(position, signal)),
  };
}

export function createProfileQuery(api: ApiClient, path: Path): TerrainQuery<Profile> {
  return {
    queryKey: createPathKey('profile', path),
    queryFn: async ({ signal }) =>
      getValueOrThrow(await api.getProfile(path, computeSampleCount(path), signal)),
  };
}

export function createClimateQuery(api: ApiClient, path: Path): TerrainQuery<ClimateResponse> {
  return {
    queryKey: createPathKey('climate', path),
    queryFn: async ({ signal }) =>
      getValueOrThrow(await api.getClimate(computeMidpoint(path.siteA, path.siteB), signal)),
  };
}
