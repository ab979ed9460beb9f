import { CancelledError, type QueryClient } from '@tanstack/query-core';

import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode, isConnectionProblem } from '@/lib/api/problem';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { Climate } from '@/lib/link/schema';
import { type Path, reversePath } from '@/lib/link/sites';
import { hasGaps, type Profile, reverseProfile } from '@/lib/terrain/profile';
import {
  createClimateQuery,
  createElevationQuery,
  createPathKey,
  createProfileQuery,
  getTerrainProblem,
} from '@/lib/terrain/queries';

import type { JobOutcome } from './downloadQueue';

/** `queryClient` is shared with the Calculator, so neither repeats a request of the other. */
export interface TerrainClients {
  api: ApiClient;
  queryClient: QueryClient;
}

/** A profile in memory: fetched in either direction, or read from a file since deleted. */
export function findCachedProfile(
  { api, queryClient }: TerrainClients,
  path: Path,
): Profile | null {
  const [profile, swappedProfile] = [path, reversePath(path)].map(
    (direction) =>
      queryClient.getQueryData<Profile>(createProfileQuery(api, direction).queryKey) ??
      queryClient.getQueryData<Profile | null>(createPathKey('storedProfile', direction)),
  );
  return profile ?? (swappedProfile ? reverseProfile(swappedProfile) : null);
}

export function fetchProfile({ api, queryClient }: TerrainClients, path: Path): Promise<Profile> {
  return queryClient.query({
    ...createProfileQuery(api, path),
    // Frees the profile unless the Calculator shows it, so a batch does not pile up in memory.
    gcTime: 0,
    staleTime: ({ state }) => (state.data && hasGaps(state.data) ? 0 : Infinity),
  });
}

export function fetchClimate({ api, queryClient }: TerrainClients, path: Path): Promise<Climate> {
  return queryClient.query({ ...createClimateQuery(api, path), gcTime: 0 });
}

/** Resolves to null where the server has no terrain. */
export async function fetchElevationM(
  { api, queryClient }: TerrainClients,
  { lat, lng }: Coordinates,
): Promise<number | null> {
  try {
    const query = createElevationQuery(api, { lat, lng });
    return (await queryClient.query({ ...query, gcTime: 0 })).elevationM;
  } catch (error) {
    const problem = getTerrainProblem(error);
    if (problem && hasErrorCode(problem, 'no_terrain_data')) return null;
    throw error;
  }
}

/** Aborts the requests whose result no screen is waiting for. */
export function abortBackgroundRequests({ queryClient }: TerrainClients): void {
  void queryClient.cancelQueries({ predicate: (query) => query.getObserversCount() === 0 });
}

/** A job only requests and writes, so an error that is not from a request is from a write. */
export function getFailureOutcome(error: unknown): JobOutcome {
  // The Calculator cancels a shared request when it opens another link.
  if (error instanceof CancelledError) return { kind: 'aborted' };
  const problem = getTerrainProblem(error);
  if (problem === null) return { kind: 'writeFailed' };
  if (problem.kind === 'rateLimited') return problem;
  return { kind: isConnectionProblem(problem) ? 'offline' : 'unavailable' };
}
