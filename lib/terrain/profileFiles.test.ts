import { createFakeFileStorage } from '@/test/fakes/storage';

import { getProfileFileName, readProfile, writeProfile } from './profileFiles';

const NORTH = { lat: 0.036, lng: 0 };
const SOUTH = { lat: 0, lng: 0 };
const PATH = { siteA: NORTH, siteB: SOUTH };
const PROFILE = {
  points: [
    { distKm: 0, elevationM: 10 },
    { distKm: 1, elevationM: null },
    { distKm: 4, elevationM: -3 },
  ],
  sources: [{ name: 'SRTM', resolutionM: 90 }],
};

test('a profile is read back with its gaps and sources', async () => {
  const files = createFakeFileStorage();

  await writeProfile(files, PATH, PROFILE);

  expect(await readProfile(files, PATH)).toEqual(PROFILE);
});

test('the opposite direction reads the mirrored profile', async () => {
  const files = createFakeFileStorage();
  await writeProfile(files, PATH, PROFILE);

  const profile = await readProfile(files, { siteA: SOUTH, siteB: NORTH });

  expect(profile?.points).toEqual([
    { distKm: 0, elevationM: -3 },
    { distKm: 3, elevationM: null },
    { distKm: 4, elevationM: 10 },
  ]);
});

test('a truncated file reads as missing', async () => {
  const files = createFakeFileStorage();

  await files.writeFile(getProfileFileName(PATH), '{"version":1,"value":{"dist');

  expect(await readProfile(files, PATH)).toBeNull();
});
