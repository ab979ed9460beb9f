import { z } from 'zod';

import { type Path, reversePath } from '@/lib/link/sites';
import type { FileStorage } from '@/lib/storage/fileStorage';
import { decodeRecord, encodeRecord } from '@/lib/storage/record';

import { type Profile, reverseProfile } from './profile';

const profileRecordSchema = z
  .object({
    distancesKm: z.array(z.number()).min(2),
    elevationsM: z.array(z.number().nullable()),
    sources: z.array(z.object({ name: z.string(), resolutionM: z.number() })),
  })
  .refine(({ distancesKm, elevationsM }) => distancesKm.length === elevationsM.length);

/** Files run from south to north, or else from west to east, so one file serves both directions. */
function isInFileDirection({ siteA, siteB }: Path): boolean {
  return siteA.lat === siteB.lat ? siteA.lng < siteB.lng : siteA.lat < siteB.lat;
}

export function getProfileFileName(path: Path): string {
  const { siteA, siteB } = isInFileDirection(path) ? path : reversePath(path);
  return `${siteA.lat}_${siteA.lng}_${siteB.lat}_${siteB.lng}.json`;
}

/** Resolves to null when the file is missing or unreadable: the profile can be fetched again. */
export async function readProfile(files: FileStorage, path: Path): Promise<Profile | null> {
  const text = await files.readFile(getProfileFileName(path)).catch(() => null);
  const record = text === null ? null : decodeRecord(text, profileRecordSchema);
  if (record === null) return null;

  const { distancesKm, elevationsM, sources } = record;
  const points = distancesKm.map((distKm, index) => ({ distKm, elevationM: elevationsM[index] }));
  return isInFileDirection(path) ? { points, sources } : reverseProfile({ points, sources });
}

export async function writeProfile(
  files: FileStorage,
  path: Path,
  profile: Profile,
): Promise<void> {
  const { points, sources } = isInFileDirection(path) ? profile : reverseProfile(profile);
  const record: z.infer<typeof profileRecordSchema> = {
    distancesKm: points.map((point) => point.distKm),
    elevationsM: points.map((point) => point.elevationM),
    sources,
  };
  await files.writeFile(getProfileFileName(path), encodeRecord(record));
}
