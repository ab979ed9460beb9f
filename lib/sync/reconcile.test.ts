import times from 'lodash/times';

import type { SiteId } from '@/lib/link/sites';
import {
  createSignedInDevice,
  createSyncedDevices,
  HOUR_MS,
  summarizeLinks,
  syncDevices,
  type TestDevice,
} from '@/test/fixtures/devices';
import { addMeasurement, changeSite, createMeasurement } from '@/test/fixtures/links';

describe('two devices edit one link', () => {
  test.each(['earlier', 'later'])(
    'the later edit wins and the earlier becomes a copy when the %s one syncs first',
    async (firstToSync) => {
      const { cloud, phone, tablet, id } = await createSyncedDevices();
      await phone.editLink(id, { freqGHz: 11 });
      await tablet.editLink(id, { freqGHz: 23 });

      const [first, second] = firstToSync === 'earlier' ? [phone, tablet] : [tablet, phone];
      await syncDevices(first, second, first);

      const expected = ['Hill–Tower: 23', 'Hill–Tower (conflict): 11'];
      expect(summarizeLinks(cloud.getLinks())).toEqual(expected);
      expect(summarizeLinks(phone.getLinks())).toEqual(expected);
      expect(summarizeLinks(tablet.getLinks())).toEqual(expected);
    },
  );

  test('on a tie in updatedAt, the stored version stays', async () => {
    const { cloud, phone, id } = await createSyncedDevices({ phoneClockOffsetMs: -HOUR_MS });
    const laptop = await createSignedInDevice(cloud, -HOUR_MS);
    await laptop.syncLinks();
    const phoneLink = await phone.editLink(id, { freqGHz: 11 });
    const laptopLink = await laptop.editLink(id, { freqGHz: 23 });

    await syncDevices(phone, laptop);

    expect(laptopLink.updatedAt).toBe(phoneLink.updatedAt);
    expect(summarizeLinks(cloud.getLinks())).toEqual([
      'Hill–Tower: 11',
      'Hill–Tower (conflict): 23',
    ]);
  });

  test('an edit that is uploaded between a pull and its push is kept', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    await tablet.editLink(id, { freqGHz: 23 });
    await phone.editLink(id, { freqGHz: 11 });
    phone.api.addFault({ method: 'putLink', times: 1, beforeRequest: tablet.syncLinks });

    await phone.syncLinks();

    expect(summarizeLinks(cloud.getLinks())).toEqual([
      'Hill–Tower: 11',
      'Hill–Tower (conflict): 23',
    ]);
  });

  test('the earlier edit stays on the server when the connection fails between two uploads', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    await tablet.editLink(id, { freqGHz: 23 });
    await phone.editLink(id, { freqGHz: 11 });
    phone.api.addFault({ method: 'putLink', beforeRequest: () => phone.api.setOnline(false) });

    await syncDevices(tablet, phone);

    expect(summarizeLinks(cloud.getLinks())).toContain('Hill–Tower (conflict): 23');
  });

  test('the same edit on both causes no copy', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await phone.editLink(id, { freqGHz: 11 });
    await tablet.editLink(id, { freqGHz: 11 });

    await syncDevices(phone, tablet);

    expect(tablet.getLinks()).toMatchObject([{ freqGHz: 11, syncState: 'synced' }]);
  });

  test('fetched values cause no copy and survive the other device’s edit', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await tablet.editLink(id, { freqGHz: 23 });
    await phone.linkStore.fillFetchedValues(id, {
      path: phone.getLinks()[0],
      siteAElevationM: 120,
    });

    await syncDevices(tablet, phone);

    expect(phone.getLinks()).toMatchObject([{ freqGHz: 23, siteA: { groundElevM: 120 } }]);
  });
});

describe('field data', () => {
  async function recordAtEnd(device: TestDevice, id: string, siteId: SiteId) {
    const landmark = { name: `Church ${siteId}`, lat: 0.01, lng: 0.05 };
    const fieldData = { landmark, measurements: [createMeasurement()] };
    await device.linkStore.updateLink(id, (link) => changeSite(link, siteId, fieldData));
    return fieldData;
  }

  test('two crews each keep the landmark and measurement of their end, without a copy', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    const siteA = await recordAtEnd(phone, id, 'A');
    const siteB = await recordAtEnd(tablet, id, 'B');

    await syncDevices(phone, tablet, phone);

    expect(phone.getLinks()).toMatchObject([{ siteA, siteB, syncState: 'synced' }]);
    expect(tablet.getLinks()).toEqual(phone.getLinks());
  });

  test('an upload that timed out does not turn the other crew’s data into a conflict', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    const siteA = await recordAtEnd(phone, id, 'A');
    const siteB = await recordAtEnd(tablet, id, 'B');
    phone.api.addFault({ method: 'putLink', times: 1, problem: { kind: 'timeout' } });

    await syncDevices(phone, tablet, phone);

    expect(cloud.getLinks()).toMatchObject([{ siteA, siteB }]);
  });

  test('a later measurement does not undo an earlier edit of the plan', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    await tablet.editLink(id, { freqGHz: 23 });
    const siteA = await recordAtEnd(phone, id, 'A');

    await syncDevices(phone, tablet);

    expect(cloud.getLinks()).toMatchObject([{ freqGHz: 23, siteA }]);
  });

  test.each(['earlier', 'later'])(
    'measurements past the limit of an end survive in a copy when the %s crew syncs first',
    async (firstToSync) => {
      const { cloud, phone, tablet, id } = await createSyncedDevices();
      for (const { linkStore } of [phone, tablet]) {
        const measurements = times(60, () => createMeasurement());
        await linkStore.updateLink(id, (link) => changeSite(link, 'A', { measurements }));
      }

      await syncDevices(...(firstToSync === 'earlier' ? [phone, tablet] : [tablet, phone]));

      const measurements = cloud.getLinks().flatMap((link) => link.siteA.measurements ?? []);
      expect(new Set(measurements.map((measurement) => measurement.id)).size).toBe(120);
    },
  );

  test('a measurement on a link that was deleted later survives in a copy', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    const measurement = createMeasurement();
    await phone.linkStore.updateLink(id, (link) => addMeasurement(link, 'A', measurement));
    await tablet.linkStore.deleteLink(id);

    await syncDevices(phone, tablet);

    expect(cloud.getLinks()).toMatchObject([
      { name: 'Hill–Tower (conflict)', siteA: { measurements: [measurement] } },
    ]);
  });
});

describe('deletes', () => {
  test('a delete reaches the other device, and its tombstone is purged', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await phone.linkStore.deleteLink(id);
    expect(phone.linkStore.getState().records).toMatchObject([{ link: { syncState: 'deleted' } }]);

    await syncDevices(phone, tablet);

    expect(phone.linkStore.getState().records).toEqual([]);
    expect(tablet.linkStore.getState().records).toEqual([]);
  });

  test('a stale write after a delete does not revive the link, and is kept as a copy', async () => {
    const { cloud, phone, tablet, id } = await createSyncedDevices();
    await phone.editLink(id, { freqGHz: 11 });
    await tablet.linkStore.deleteLink(id);

    await syncDevices(tablet, phone);

    expect(phone.linkStore.getLink(id)).toBeNull();
    expect(summarizeLinks(cloud.getLinks())).toEqual(['Hill–Tower (conflict): 11']);
  });

  test.each(['delete', 'edit'])(
    'an edit after a delete wins when the %s syncs first',
    async (firstToSync) => {
      const { phone, tablet, id } = await createSyncedDevices();
      await tablet.linkStore.deleteLink(id);
      await phone.editLink(id, { freqGHz: 11 });

      await syncDevices(firstToSync === 'delete' ? tablet : phone, phone, tablet);

      expect(tablet.getLinks()).toMatchObject([{ id, freqGHz: 11, syncState: 'synced' }]);
    },
  );

  test('a deleted link that is restored from a backup returns under its own name', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    const backup = phone.getLinks();
    await phone.linkStore.deleteLink(id);
    await syncDevices(phone, tablet);

    await phone.linkStore.restoreLinks(backup);
    await syncDevices(phone, tablet);

    expect(tablet.getLinks()).toMatchObject([{ id, name: 'Hill–Tower' }]);
  });
});
