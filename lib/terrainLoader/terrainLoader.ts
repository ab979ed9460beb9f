import type { QueryCacheNotifyEvent } from '@tanstack/query-core';
import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import type { Link } from '@/lib/link/schema';
import { isSamePath } from '@/lib/link/sites';
import { subscribeToLinkChanges } from '@/lib/linkStore/linkChanges';
import type { LinkChange } from '@/lib/linkStore/linkDiff';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { FileStorage } from '@/lib/storage/fileStorage';
import { createProfileQuery } from '@/lib/terrain/queries';
import { createSerialQueue } from '@/lib/util/serialQueue';
import { createTimeSlicer } from '@/lib/util/timeSlicer';

import { createDownloadQueue, type DownloadProgress, type JobOutcome } from './downloadQueue';
import {
  applyLocalTerrain,
  downloadTerrain,
  needsDownload,
  needsNewTerrain,
  storeCachedProfile,
  type TerrainContext,
} from './linkTerrain';
import { createProfileRepository, type ProfileRepository } from './profileRepository';
import { abortBackgroundRequests, getFailureOutcome, type TerrainClients } from './terrainRequests';

interface TerrainLoaderOptions extends TerrainClients {
  linkStore: LinkStore;
  profileFiles: FileStorage;
}

/** Gives every stored link its profile file, automatic elevations and climate. */
export interface TerrainLoader {
  profiles: ProfileRepository;
  progress: StoreApi<DownloadProgress>;
  /** Checks every link and follows the store. Returns the function that stops the loader. */
  start: () => () => void;
  /** Writes the profile that is in memory for `link`, ahead of the queue. Rejects on failure. */
  storeCachedProfile: (link: Link) => Promise<void>;
  cancelDownloads: () => void;
  /** Repeats failed downloads, but not canceled ones. */
  retryFailedDownloads: () => void;
  resumeAllDownloads: () => void;
  /** Resolves when every link is complete or its download has stopped. */
  waitUntilIdle: () => Promise<void>;
}

/** Resolves to whether the link is complete. After a failed write it is not, so a job reports it. */
async function completeWithoutDownload(context: TerrainContext, id: string): Promise<boolean> {
  const link = context.linkStore.getLink(id);
  if (link === null) return true;
  return applyLocalTerrain(context, link).then(
    () => !needsDownload(context, link),
    () => false,
  );
}

async function runDownloadJob(context: TerrainContext, id: string): Promise<JobOutcome> {
  const link = context.linkStore.getLink(id);
  if (link === null) return { kind: 'done' };
  const outcome = await downloadTerrain(context, link).then<JobOutcome, JobOutcome>(
    () => ({ kind: 'done' }),
    getFailureOutcome,
  );

  const currentLink = context.linkStore.getLink(id);
  if (currentLink && !needsNewTerrain(link, currentLink)) return outcome;
  // The link was deleted or edited during the download.
  await context.profiles.removeUnusedFiles();
  return { kind: currentLink ? 'aborted' : 'done' };
}

function isPathReleased({ previous, current }: LinkChange): boolean {
  return previous !== null && (current === null || !isSamePath(previous, current));
}

export function createTerrainLoader({
  profileFiles,
  ...options
}: TerrainLoaderOptions): TerrainLoader {
  const { api, queryClient, linkStore } = options;
  const profiles = createProfileRepository(profileFiles, linkStore);
  const context: TerrainContext = { ...options, profiles };
  const queue = createDownloadQueue((id) => runDownloadJob(context, id));
  const enqueueCheck = createSerialQueue();
  const yieldWhenDue = createTimeSlicer();
  let isStarted = false;

  /** The jobs are added together, so that the progress shows its total from the start. */
  async function checkLinks(links: readonly Link[]): Promise<void> {
    const jobIds: string[] = [];
    for (const { id } of links) {
      await yieldWhenDue();
      const isComplete = await completeWithoutDownload(context, id);
      if (isComplete) queue.removeJob(id);
      else jobIds.push(id);
      if (!isStarted) return;
    }
    jobIds.forEach(queue.addJob);
  }

  function scheduleCheck(links: readonly Link[]): void {
    void enqueueCheck(() => checkLinks(links));
  }

  function followLinkChanges(changes: LinkChange[]): void {
    if (changes.some(isPathReleased)) void profiles.removeUnusedFiles();
    for (const { previous, current } of changes) {
      if (previous && !current) queue.removeJob(previous.id);
    }
    const linksToCheck = changes.flatMap(({ previous, current }) =>
      current && (!previous || needsNewTerrain(previous, current)) ? [current] : [],
    );
    // A server that was unreachable comes back without a network event.
    if (linksToCheck.length > 0) queue.resumeJobs(['offline']);
    scheduleCheck(linksToCheck);
  }

  /** Stores a profile that the Calculator has fetched for a saved link. */
  function followQueryCache(event: QueryCacheNotifyEvent): void {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (!isSuccess || event.query.getObserversCount() === 0) return;
    const matchingLinks = linkStore
      .getLinks()
      .filter((link) => !queue.isJobRunning(link.id))
      .filter((link) => isEqual(createProfileQuery(api, link).queryKey, event.query.queryKey));
    scheduleCheck(matchingLinks);
  }

  function cancelDownloads(): void {
    queue.cancelJobs();
    abortBackgroundRequests(context);
  }

  function start(): () => void {
    isStarted = true;
    void profiles.removeUnusedFiles();
    scheduleCheck(linkStore.getLinks());
    const unsubscribeLinks = subscribeToLinkChanges(linkStore, followLinkChanges);
    const unsubscribeQueries = queryClient.getQueryCache().subscribe(followQueryCache);
    return () => {
      isStarted = false;
      unsubscribeLinks();
      unsubscribeQueries();
      cancelDownloads();
    };
  }

  return {
    profiles,
    progress: queue.progress,
    start,
    storeCachedProfile: (link) => storeCachedProfile(context, link),
    cancelDownloads,
    retryFailedDownloads: () => queue.resumeJobs(['writeFailed', 'offline', 'unavailable']),
    resumeAllDownloads: () => queue.resumeJobs(),
    waitUntilIdle: async () => {
      // An empty task ends after the checks that are scheduled before it.
      await enqueueCheck(() => Promise.resolve());
      await queue.waitUntilIdle();
    },
  };
}
