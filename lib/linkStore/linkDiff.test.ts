import fc from 'fast-check';
import orderBy from 'lodash/orderBy';

import { createLinkContent } from '@/test/fixtures/links';

import { applyLinkChanges, listLinkChanges } from './linkDiff';
import { createRecord, isLive, type LinkRecord, markRecordDeleted } from './linkRecord';

const writeArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'tombstone', 'remove'),
  id: fc.constantFrom('1', '2', '3', '4', '5', '6'),
  name: fc.constantFrom('Hill', 'Hill 2', 'Tower'),
  timeMs: fc.constantFrom(0, 999, 1000, 1.8e12),
});

test('applying the changes of each transaction equals sorting the live links anew', () => {
  const property = fc.property(fc.array(fc.array(writeArbitrary)), (transactions) => {
    const table = new Map<string, LinkRecord>();
    let links = applyLinkChanges([], []);

    for (const writes of transactions) {
      const previousRecords = [...table.values()];
      for (const { kind, id, name, timeMs } of writes) {
        const time = new Date(timeMs).toISOString();
        const version = { ...createLinkContent({ name }), id, createdAt: time, updatedAt: time };
        const record = createRecord(version, null);
        if (kind === 'remove') table.delete(id);
        else table.set(id, kind === 'save' ? record : markRecordDeleted(record, time));
      }
      const records = [...table.values()];
      links = applyLinkChanges(links, listLinkChanges(previousRecords, records));

      const liveLinks = records.filter(isLive).map(({ link }) => link);
      expect(links).toEqual(orderBy(liveLinks, ['updatedAt', 'name', 'id'], ['desc']));
    }
  });
  fc.assert(property, { seed: 1 });
});
