import { SAMPLE_LINK } from '@/lib/link/sampleLink';
import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { createFakeStorage } from '@/test/fakes/storage';
import { createDetailedLink, createPickedFile, getValue } from '@/test/fixtures/files';
import { changeSite, createMeasurement } from '@/test/fixtures/links';

import { readBackup, writeBackup } from './backup';
import { readImportFile } from './readImportFile';

const TIME = new Date('2026-03-01T10:00:00.000Z');
const EMPTY_BACKUP = writeBackup([], [], TIME);

test('restores every field of a link on another device', async () => {
  const content = changeSite(
    createDetailedLink({
      climate: { rainRateMmH: 45, refractivityGradient: -339, terrainRoughnessM: 150 },
    }),
    'B',
    {
      groundElevM: 412,
      accuracyM: 6,
      landmark: { name: 'Church', lat: 36.3, lng: -84.1 },
      measurements: [createMeasurement()],
    },
  );
  const firstStore = await loadLinkStore(createFakeStorage());
  const link = getValue(await firstStore.createLink(content));

  const secondStore = await loadLinkStore(createFakeStorage());
  await secondStore.restoreLinks(getValue(readBackup(writeBackup([link], [], TIME))).links);

  expect(secondStore.getLinks()).toEqual([{ ...link, ...content }]);
});

test('is recognized among the import formats, with its radios', async () => {
  const radios = [SAMPLE_LINK.plan.radio!];
  const file = createPickedFile('backup.json', writeBackup([], radios, TIME));
  expect(getValue(await readImportFile(file))).toMatchObject({ backup: { radios } });
});

test.each([
  ['a later version', EMPTY_BACKUP.replace('"version":1', '"version":2'), 'Update the app'],
  ['a truncated backup', EMPTY_BACKUP.slice(0, -5), 'incomplete or was edited'],
  [
    'an invalid link',
    EMPTY_BACKUP.replace('"links":[]', '"links":[{}]'),
    'incomplete or was edited',
  ],
])('refuses %s', (_, text, message) => {
  expect(readBackup(text)).toEqual({ ok: false, error: expect.stringContaining(message) });
});
