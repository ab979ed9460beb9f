import difference from 'lodash/difference';

import type { Unsubscribe } from '@/lib/device/subscription';
import type { Path } from '@/lib/link/sites';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { FileStorage } from '@/lib/storage/fileStorage';
import type { Profile } from '@/lib/terrain/profile';
import { getProfileFileName, readProfile, writeProfile } from '@/lib/terrain/profileFiles';
import { createSerialQueue } from '@/lib/util/serialQueue';

/** The profile files of the saved links. Operations run one at a time. */
export interface ProfileRepository {
  loadProfile: (path: Path) => Promise<Profile | null>;
  /** Keeps an existing file unless `profile` has fewer gaps. Rejects when the write fails. */
  storeProfile: (path: Path, profile: Profile) => Promise<void>;
  /** As `storeProfile`, but the file is then up to date until the next launch, even with gaps. */
  storeDownloadedProfile: (path: Path, profile: Profile) => Promise<void>;
  /** Whether a download would add nothing. False until the file has been loaded or stored. */
  isUpToDate: (path: Path) => boolean;
  removeUnusedFiles: () => Promise<void>;
  subscribeToWrites: (listener: (fileName: string) => void) => Unsubscribe;
}

function countUnknownPoints(profile: Profile | null): number {
  return profile?.points.filter((point) => point.elevationM === null).length ?? Infinity;
}

export function createProfileRepository(
  files: FileStorage,
  linkStore: LinkStore,
): ProfileRepository {
  const enqueue = createSerialQueue();
  const completeFileNames = new Set<string>();
  const downloadedFileNames = new Set<string>();
  const writeListeners = new Set<(fileName: string) => void>();

  async function loadProfile(path: Path): Promise<Profile | null> {
    const profile = await readProfile(files, path);
    if (countUnknownPoints(profile) === 0) completeFileNames.add(getProfileFileName(path));
    return profile;
  }

  async function storeProfile(path: Path, profile: Profile): Promise<void> {
    const fileName = getProfileFileName(path);
    if (completeFileNames.has(fileName)) return;
    const unknownPointCount = countUnknownPoints(profile);
    if (unknownPointCount >= countUnknownPoints(await loadProfile(path))) return;

    await writeProfile(files, path, profile);
    if (unknownPointCount === 0) completeFileNames.add(fileName);
    writeListeners.forEach((listener) => listener(fileName));
  }

  async function removeUnusedFiles(): Promise<void> {
    // The file of an unreadable record cannot be told from an unused one.
    if (linkStore.getState().unreadableCount > 0) return;
    const fileNames = await files.listFileNames();
    const unusedFileNames = difference(fileNames, linkStore.getLinks().map(getProfileFileName));
    for (const fileName of unusedFileNames) {
      completeFileNames.delete(fileName);
      downloadedFileNames.delete(fileName);
    }
    await Promise.all(unusedFileNames.map((fileName) => files.removeFile(fileName)));
  }

  return {
    loadProfile: (path) => enqueue(() => loadProfile(path)),
    storeProfile: (path, profile) => enqueue(() => storeProfile(path, profile)),
    storeDownloadedProfile: (path, profile) =>
      enqueue(async () => {
        await storeProfile(path, profile);
        downloadedFileNames.add(getProfileFileName(path));
      }),
    isUpToDate: (path) => {
      const fileName = getProfileFileName(path);
      return completeFileNames.has(fileName) || downloadedFileNames.has(fileName);
    },
    // A file that cannot be removed only takes space, and the next call tries again.
    removeUnusedFiles: () => enqueue(removeUnusedFiles).catch(() => undefined),
    subscribeToWrites: (listener) => {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
