import {
  createDevice,
  createSyncedDevices,
  HOUR_MS,
  summarizeLinks,
} from '@/test/fixtures/devices';
import {
  addMeasurement,
  changeSite,
  createLinkContent,
  createMeasurement,
  TEST_CLIMATE,
} from '@/test/fixtures/links';
import { unwrapResult } from '@/test/unwrapResult';

describe('updateLink', () => {
  test('stamps 1 ms after the previous version when the clock is behind it', async () => {
    const { phone, id } = await createSyncedDevices({ phoneClockOffsetMs: -HOUR_MS });
    const [previous] = phone.getLinks();

    const link = await phone.editLink(id, { freqGHz: 23 });

    expect(Date.parse(link.updatedAt)).toBe(Date.parse(previous.updatedAt) + 1);
  });

  test('leaves a link synced when its content is unchanged', async () => {
    const { phone, id } = await createSyncedDevices();
    const [previous] = phone.getLinks();

    expect(await phone.editLink(id, {})).toEqual(previous);
  });

  test('removes the optional fields that the new content lacks', async () => {
    const phone = await createDevice();
    const { id } = await phone.createLink({ clutterHeightM: 15 });

    const link = await unwrapResult(phone.linkStore.updateLink(id, () => createLinkContent()));

    expect(link).not.toHaveProperty('clutterHeightM');
  });

  test('refuses a deleted link', async () => {
    const { phone, id } = await createSyncedDevices();
    await phone.linkStore.deleteLink(id);

    const result = await phone.linkStore.updateLink(id, (link) => link);

    expect(result).toEqual({ ok: false, error: 'notFound' });
  });
});

describe('saveEdits, after the stored link changed', () => {
  test('keeps a changed plan as a conflict copy', async () => {
    const phone = await createDevice();
    const baseline = await phone.createLink();
    await phone.editLink(baseline.id, { freqGHz: 23 });

    await phone.linkStore.saveEdits(baseline, { ...baseline, freqGHz: 11 });

    expect(summarizeLinks(phone.getLinks())).toEqual([
      'Hill–Tower: 11',
      'Hill–Tower (conflict): 23',
    ]);
  });

  test('merges a new name and a new measurement without a copy', async () => {
    const phone = await createDevice();
    const baseline = await phone.createLink();
    const { siteB } = addMeasurement(baseline, 'B', createMeasurement());
    await phone.editLink(baseline.id, { name: 'Renamed', siteB });

    await phone.linkStore.saveEdits(baseline, { ...baseline, freqGHz: 11 });

    expect(phone.getLinks()).toMatchObject([{ name: 'Renamed', siteB, freqGHz: 11 }]);
  });
});

describe('fillFetchedValues', () => {
  const VALUES = { siteAElevationM: 0, siteBElevationM: 101, climate: TEST_CLIMATE };

  test('fills the gaps without restamping the link', async () => {
    const { phone, id } = await createSyncedDevices();
    const [link] = phone.getLinks();

    await phone.linkStore.fillFetchedValues(id, { path: link, ...VALUES });

    expect(phone.linkStore.getLink(id)).toEqual({
      ...link,
      siteA: { ...link.siteA, groundElevM: 0 },
      siteB: { ...link.siteB, groundElevM: 101 },
      climate: TEST_CLIMATE,
    });
  });

  test('leaves a manual elevation alone', async () => {
    const phone = await createDevice();
    const content = changeSite(createLinkContent(), 'A', { elevSource: 'manual', groundElevM: 7 });
    const link = await phone.createLink(content);

    await phone.linkStore.fillFetchedValues(link.id, { path: link, ...VALUES });

    expect(phone.getLinks()[0].siteA).toEqual(content.siteA);
  });

  test('discards the values of a site that has moved since the fetch', async () => {
    const phone = await createDevice();
    const link = await phone.createLink();
    const movedLink = await phone.editLink(link.id, changeSite(link, 'B', { lng: 0.2 }));

    await phone.linkStore.fillFetchedValues(link.id, { path: link, ...VALUES });

    expect(phone.getLinks()).toEqual([changeSite(movedLink, 'A', { groundElevM: 0 })]);
  });
});
