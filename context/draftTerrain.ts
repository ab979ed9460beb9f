import { skipToken, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiProblem } from '@/lib/api/problem';
import type { ClimateResponse, ElevationResponse } from '@/lib/api/types';
import { reversePath, type SiteId } from '@/lib/link/sites';
import { hasGaps, isTooLongForProfile, type Profile, reverseProfile } from '@/lib/terrain/profile';
import { readProfile } from '@/lib/terrain/profileFiles';
import {
  createClimateQuery,
  createElevationQuery,
  createPathKey,
  createProfileQuery,
  getTerrainProblem,
  refetchIncompleteQueries,
  type TerrainQuery,
} from '@/lib/terrain/queries';

import { useDraftPath, useSitePosition } from './draft';
import { useIsScreenFocused } from './screenFocus';
import { useServices } from './services';

/** `idle` means that the coordinates are incomplete. `loading` includes the debounce. */
type RequestStatus = 'idle' | 'loading' | 'downloading' | 'unavailable' | 'ready';

export type ProfileStatus = RequestStatus | 'tooLong';

interface RequestState<T, Status = RequestStatus> {
  status: Status;
  /** Always belongs to the draft's current coordinates. */
  data: T | null;
  /** Why the last attempt returned no data. */
  problem: ApiProblem | null;
  retry: () => void;
}

interface RequestOptions {
  /** Only `DraftTerrainLoader` sends requests. Screens observe them. */
  enabled?: boolean;
}

const IDLE_QUERY = { queryKey: ['idle'], queryFn: skipToken } as const;

function useTerrainRequest<T>(
  query: TerrainQuery<T> | null,
  options: Partial<UseQueryOptions<T>>,
): RequestState<T> {
  const queryClient = useQueryClient();
  const {
    data = null,
    isError,
    failureReason,
  } = useQuery<T>({
    enabled: false,
    subscribed: useIsScreenFocused(),
    ...options,
    ...(query ?? IDLE_QUERY),
  });

  const problem = getTerrainProblem(failureReason);

  function getStatus(): RequestStatus {
    if (query === null) return 'idle';
    if (data !== null) return 'ready';
    if (isError) return 'unavailable';
    return problem?.kind === 'pending' ? 'downloading' : 'loading';
  }

  return { status: getStatus(), data, problem, retry: () => refetchIncompleteQueries(queryClient) };
}

export function useElevationRequest(
  siteId: SiteId,
  options: RequestOptions = {},
): RequestState<ElevationResponse> {
  const { api } = useServices();
  const position = useSitePosition(siteId);
  return useTerrainRequest(position && createElevationQuery(api, position), options);
}

export function useClimateRequest(options: RequestOptions = {}): RequestState<ClimateResponse> {
  const { api } = useServices();
  const path = useDraftPath();
  return useTerrainRequest(path && createClimateQuery(api, path), options);
}

/** The profile file of a saved link with the draft's path. Undefined while it is being read. */
function useStoredProfile(): Profile | null | undefined {
  const { profileFiles } = useServices();
  const path = useDraftPath();
  const query = path && {
    queryKey: createPathKey('storedProfile', path),
    queryFn: () => readProfile(profileFiles, path),
  };
  // Not cached beyond its use, because the file may be written later.
  return useQuery<Profile | null>({
    ...(query ?? IDLE_QUERY),
    gcTime: 0,
    subscribed: useIsScreenFocused(),
  }).data;
}

/** The draft's profile, from its file or else from the server. One with gaps is requested again. */
export function useProfileRequest({ enabled = false }: RequestOptions = {}): RequestState<
  Profile,
  ProfileStatus
> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const draftPath = useDraftPath();
  const isTooLong = draftPath !== null && isTooLongForProfile(draftPath);
  const path = isTooLong ? null : draftPath;
  const storedProfile = useStoredProfile();

  const request = useTerrainRequest(path && createProfileQuery(api, path), {
    enabled: enabled && storedProfile !== undefined && (!storedProfile || hasGaps(storedProfile)),
    staleTime: ({ state }) => (enabled && state.data && hasGaps(state.data) ? 0 : Infinity),
    // After a swap of the sites, the profile is known without a request.
    initialData: () => {
      const swappedKey = path && createProfileQuery(api, reversePath(path)).queryKey;
      const swappedProfile = swappedKey && queryClient.getQueryData<Profile>(swappedKey);
      return swappedProfile ? reverseProfile(swappedProfile) : undefined;
    },
  });

  if (isTooLong) return { ...request, status: 'tooLong' };
  if (storedProfile && !request.data) return { ...request, status: 'ready', data: storedProfile };
  return request;
}
