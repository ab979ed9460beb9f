import type { FetchedValues } from '@/lib/link/fetchedValues';
import { needsAutomaticElevation } from '@/lib/link/groundElevation';
import type { Link, Site } from '@/lib/link/schema';
import { isSamePath } from '@/lib/link/sites';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import { isTooLongForProfile, type Profile } from '@/lib/terrain/profile';

import type { ProfileRepository } from './profileRepository';
import {
  fetchClimate,
  fetchElevationM,
  fetchProfile,
  findCachedProfile,
  type TerrainClients,
} from './terrainRequests';

export interface TerrainContext extends TerrainClients {
  linkStore: LinkStore;
  profiles: ProfileRepository;
}

type Values = Omit<FetchedValues, 'path'>;

function lacksElevation({ siteA, siteB }: Link): boolean {
  return needsAutomaticElevation(siteA) || needsAutomaticElevation(siteB);
}

/** Whether an automatic elevation was cleared, or replaced by one that may not fit the profile. */
function isElevationInvalidated(previous: Site, current: Site): boolean {
  if (current.elevSource === 'manual' || needsAutomaticElevation(previous)) return false;
  return previous.elevSource === 'manual' || previous.groundElevM !== current.groundElevM;
}

/** Whether `current` may lack terrain data that its `previous` version did not. */
export function needsNewTerrain(previous: Link, current: Link): boolean {
  return (
    !isSamePath(previous, current) ||
    isElevationInvalidated(previous.siteA, current.siteA) ||
    isElevationInvalidated(previous.siteB, current.siteB) ||
    (previous.climate !== undefined && current.climate === undefined)
  );
}

/** Valid after `applyLocalTerrain`, which finds out whether the profile file is complete. */
export function needsDownload(context: TerrainContext, link: Link): boolean {
  if (link.climate === undefined) return true;
  return isTooLongForProfile(link) ? lacksElevation(link) : !context.profiles.isUpToDate(link);
}

function getEndElevations(profile: Profile | null): Values {
  const points = profile?.points ?? [];
  return { siteAElevationM: points.at(0)?.elevationM, siteBElevationM: points.at(-1)?.elevationM };
}

async function storeValues(
  { linkStore }: TerrainContext,
  link: Link,
  values: Values,
): Promise<void> {
  const result = await linkStore.fillFetchedValues(link.id, { path: link, ...values });
  if (!result.ok && result.error === 'storageFailed') {
    throw new Error(`Storing the fetched values of link ${link.id} failed.`);
  }
}

export async function storeCachedProfile(context: TerrainContext, link: Link): Promise<void> {
  const profile = findCachedProfile(context, link);
  if (profile) await context.profiles.storeProfile(link, profile);
}

/**
 * Completes `link` from memory and from its profile file, whose ends become its automatic
 * elevations. Rejects when a write fails.
 */
export async function applyLocalTerrain(context: TerrainContext, link: Link): Promise<void> {
  await storeCachedProfile(context, link);
  const profile = await context.profiles.loadProfile(link);
  if (profile) await storeValues(context, link, getEndElevations(profile));
}

async function downloadProfile(context: TerrainContext, link: Link): Promise<Values> {
  const { profiles } = context;
  // Another link on the same path may have supplied the file while this one was queued.
  if (profiles.isUpToDate(link)) return getEndElevations(await profiles.loadProfile(link));

  const profile = await fetchProfile(context, link);
  await profiles.storeDownloadedProfile(link, profile);
  return getEndElevations(profile);
}

async function downloadElevations(context: TerrainContext, link: Link): Promise<Values> {
  const fetchIfMissing = async (site: Site): Promise<number | null> =>
    needsAutomaticElevation(site) ? fetchElevationM(context, site) : null;
  return {
    siteAElevationM: await fetchIfMissing(link.siteA),
    siteBElevationM: await fetchIfMissing(link.siteB),
  };
}

async function downloadClimate(context: TerrainContext, link: Link): Promise<Values> {
  return link.climate ? {} : { climate: await fetchClimate(context, link) };
}

/** Completes `link` from the server. Stores what arrived, then rejects with the first failure. */
export async function downloadTerrain(context: TerrainContext, link: Link): Promise<void> {
  const results = await Promise.allSettled([
    isTooLongForProfile(link) ? downloadElevations(context, link) : downloadProfile(context, link),
    downloadClimate(context, link),
  ]);
  const [elevations, climate] = results.map((result) =>
    result.status === 'fulfilled' ? result.value : {},
  );
  await storeValues(context, link, { ...elevations, ...climate });

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
