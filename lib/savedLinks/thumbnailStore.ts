import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildThumbnail, type Thumbnail } from '@/lib/chart/thumbnail';
import { analyzeClearance } from '@/lib/clearance/analyzePath';
import type { Unsubscribe } from '@/lib/device/subscription';
import { getLinkContent } from '@/lib/link/content';
import type { Link } from '@/lib/link/schema';
import { subscribeToLinkChanges } from '@/lib/linkStore/linkChanges';
import type { LinkChange } from '@/lib/linkStore/linkDiff';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import { getProfileFileName } from '@/lib/terrain/profileFiles';
import type { ProfileRepository } from '@/lib/terrainLoader/profileRepository';
import { createSerialQueue } from '@/lib/util/serialQueue';
import { createTimeSlicer } from '@/lib/util/timeSlicer';

/** Each publication filters and sorts the list again. */
const PUBLISH_INTERVAL_MS = 100;

/** By link id. Null for a link without a profile, and absent until computed. */
export type Thumbnails = ReadonlyMap<string, Thumbnail | null>;

interface ThumbnailStoreOptions {
  linkStore: LinkStore;
  profiles: ProfileRepository;
  kFactor: number;
}

/** The thumbnail and clearance status of every link at one k-factor. It keeps no profile. */
interface ThumbnailStore extends Omit<StoreApi<Thumbnails>, 'setState'> {
  /** Computes the absent thumbnails in time slices, until done or until `signal` aborts. */
  computeMissing: (signal?: AbortSignal) => Promise<void>;
  /**
   * Discards a thumbnail as soon as its link or profile changes, and calls `onMissing` whenever
   * there is one to compute.
   */
  followChanges: (onMissing: () => void) => Unsubscribe;
}

function hasSamePathInputs(first: Link, second: Link): boolean {
  const [firstInputs, secondInputs] = [first, second].map((link) => {
    const { name, climate, ...inputs } = getLinkContent(link);
    return inputs;
  });
  return isEqual(firstInputs, secondInputs);
}

function listOutdatedIds(changes: LinkChange[]): string[] {
  return changes
    .filter(
      ({ previous, current }) => !(previous && current && hasSamePathInputs(previous, current)),
    )
    .flatMap(({ previous, current }) => (previous ?? current)?.id ?? []);
}

export function createThumbnailStore({
  linkStore,
  profiles,
  kFactor,
}: ThumbnailStoreOptions): ThumbnailStore {
  const { setState, ...store } = createStore<Thumbnails>(() => new Map());
  const thumbnails = new Map<string, Thumbnail | null>();
  /** The file behind each thumbnail that is computed or in progress, by link id. */
  const fileNames = new Map<string, string>();
  const enqueue = createSerialQueue();
  const publishThumbnails = throttle(
    () => setState(new Map(thumbnails), true),
    PUBLISH_INTERVAL_MS,
  );

  async function computeThumbnail(link: Link, yieldWhenDue: () => Promise<void>): Promise<void> {
    fileNames.set(link.id, getProfileFileName(link));
    const profile = await profiles.loadProfile(link);
    await yieldWhenDue();
    const isDiscarded = !fileNames.has(link.id);
    if (isDiscarded) return;

    const analysis = analyzeClearance(link, profile, kFactor);
    thumbnails.set(link.id, analysis && buildThumbnail(analysis));
    publishThumbnails();
  }

  async function computeMissing(signal?: AbortSignal): Promise<void> {
    const yieldWhenDue = createTimeSlicer();
    for (const { id } of linkStore.getLinks().filter((link) => !thumbnails.has(link.id))) {
      if (signal?.aborted) break;
      const link = linkStore.getLink(id);
      if (link) await computeThumbnail(link, yieldWhenDue);
      await yieldWhenDue();
    }
    publishThumbnails.flush();
  }

  function followChanges(onMissing: () => void): Unsubscribe {
    function discardThumbnails(ids: string[]): void {
      if (ids.length === 0) return;
      for (const id of ids) {
        thumbnails.delete(id);
        fileNames.delete(id);
      }
      publishThumbnails();
      publishThumbnails.flush();
      onMissing();
    }

    const unsubscribeLinks = subscribeToLinkChanges(linkStore, (changes) =>
      discardThumbnails(listOutdatedIds(changes)),
    );
    const unsubscribeWrites = profiles.subscribeToWrites((fileName) =>
      discardThumbnails([...fileNames.keys()].filter((id) => fileNames.get(id) === fileName)),
    );
    return () => {
      unsubscribeLinks();
      unsubscribeWrites();
    };
  }

  return {
    ...store,
    followChanges,
    computeMissing: (signal) => enqueue(() => computeMissing(signal)),
  };
}
