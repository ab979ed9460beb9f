import { create as createHttpClient } from 'axios';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { Path } from '@/lib/link/sites';

import type { ApiResult } from './problem';
import { type ApiRequest, sendRequest } from './sendRequest';
import type {
  ClimateResponse,
  ElevationResponse,
  LinkChanges,
  LinkEntry,
  LinkInput,
  ProfileResponse,
  RemoteConfig,
  Session,
} from './types';

const TERRAIN_TIMEOUT_MS = 8000;

type ApiResponse<T> = Promise<ApiResult<T>>;

/** The server's routes. No method rejects. */
export interface ApiClient {
  getConfig: () => ApiResponse<RemoteConfig>;

  requestCode: (email: string) => ApiResponse<void>;
  verifyCode: (email: string, code: string) => ApiResponse<Session>;
  signOut: (token: string) => ApiResponse<void>;
  deleteAccount: (token: string) => ApiResponse<void>;

  /** Returns the entries written after `cursor`, or all entries when it is null. */
  getLinkChanges: (token: string, cursor: string | null) => ApiResponse<LinkChanges>;
  /**
   * Returns the stored entry. That is another version when `link` is not the later one, or when
   * the stored `updatedAt` differs from `baseUpdatedAt`.
   */
  putLink: (token: string, link: LinkInput, baseUpdatedAt: string) => ApiResponse<LinkEntry>;
  /** Competes with the stored entry as `putLink` does. */
  deleteLink: (
    token: string,
    deletion: { id: string; deletedAt: string },
    baseUpdatedAt: string,
  ) => ApiResponse<LinkEntry>;

  getElevation: (position: Coordinates, signal?: AbortSignal) => ApiResponse<ElevationResponse>;
  getProfile: (
    path: Path,
    sampleCount: number,
    signal?: AbortSignal,
  ) => ApiResponse<ProfileResponse>;
  getClimate: (position: Coordinates, signal?: AbortSignal) => ApiResponse<ClimateResponse>;
}

export function createApiClient({ baseUrl }: { baseUrl: string }): ApiClient {
  const httpClient = createHttpClient({ baseURL: baseUrl });

  function callRoute<T>(method: string, url: string, request?: ApiRequest): ApiResponse<T> {
    return sendRequest(httpClient, { method, url, ...request });
  }

  function getTerrainData<T>(url: string, params: object, signal?: AbortSignal): ApiResponse<T> {
    return callRoute('GET', url, { params, signal, timeoutMs: TERRAIN_TIMEOUT_MS });
  }

  return {
    getConfig: () => callRoute('GET', '/config'),

    requestCode: (email) =>
      callRoute('POST', '/auth/request-code', { data: { email }, emptyStatus: 202 }),
    verifyCode: (email, code) => callRoute('POST', '/auth/verify', { data: { email, code } }),
    signOut: (token) => callRoute('POST', '/auth/sign-out', { token, emptyStatus: 204 }),
    deleteAccount: (token) => callRoute('DELETE', '/account', { token, emptyStatus: 204 }),

    getLinkChanges: (token, since) => callRoute('GET', '/links', { token, params: { since } }),
    putLink: (token, link, baseUpdatedAt) =>
      callRoute('PUT', `/links/${link.id}`, { token, data: link, params: { baseUpdatedAt } }),
    deleteLink: (token, { id, deletedAt }, baseUpdatedAt) =>
      callRoute('DELETE', `/links/${id}`, { token, params: { deletedAt, baseUpdatedAt } }),

    getElevation: ({ lat, lng }, signal) => getTerrainData('/elevation', { lat, lng }, signal),
    getProfile: ({ siteA, siteB }, sampleCount, signal) =>
      getTerrainData(
        '/profile',
        { aLat: siteA.lat, aLng: siteA.lng, bLat: siteB.lat, bLng: siteB.lng, n: sampleCount },
        signal,
      ),
    getClimate: ({ lat, lng }, signal) => getTerrainData('/climate', { lat, lng }, signal),
  };
}
