import {
  addMeasurement,
  changeSite,
  createLinkContent,
  createMeasurement,
  TEST_CLIMATE,
} from '@/test/fixtures/links';

import type { LinkContent } from './content';
import { mergeVersions } from './mergeVersions';

const BASE = createLinkContent();
const CHURCH = { name: 'Church', lat: 0.01, lng: 0.05 };
const SILO = { name: 'Silo', lat: 0.02, lng: 0.05 };

function mergeWithLaterLocal(local: LinkContent, remote: LinkContent, ancestors = [BASE]) {
  return mergeVersions({ local, remote, ancestors, laterSide: 'local' });
}

function createMeasurementAt(minute: number) {
  return createMeasurement({ measuredAt: new Date(minute * 60_000).toISOString() });
}

test('measurements of one end merge newest first, without a conflict', () => {
  const [older, newer] = [createMeasurementAt(1), createMeasurementAt(2)];

  const merge = mergeWithLaterLocal(
    addMeasurement(BASE, 'A', older),
    addMeasurement(BASE, 'A', newer),
  );

  const value = changeSite(BASE, 'A', { measurements: [newer, older] });
  expect(merge).toEqual({ value, hasConflict: false });
});

describe('the limit of 100 measurements at an end', () => {
  /** The later side has the 50 oldest measurements. */
  function mergeMeasurementLists(count: number) {
    const measurements = Array.from({ length: count }, (_, index) =>
      createMeasurementAt(count - index),
    );
    const local = changeSite(BASE, 'A', { measurements: measurements.slice(-50) });
    const remote = changeSite(BASE, 'A', { measurements: measurements.slice(0, -50) });
    return { measurements, merge: mergeWithLaterLocal(local, remote) };
  }

  test('is reached without a conflict', () => {
    const { measurements, merge } = mergeMeasurementLists(100);

    expect(merge).toEqual({ value: changeSite(BASE, 'A', { measurements }), hasConflict: false });
  });

  test('is exceeded with a conflict, which omits the earlier side’s oldest', () => {
    const { measurements, merge } = mergeMeasurementLists(101);

    const expected = [...measurements.slice(0, 50), ...measurements.slice(51)];
    const value = changeSite(BASE, 'A', { measurements: expected });
    expect(merge).toEqual({ value, hasConflict: true });
  });
});

test('a measurement that one side removed stays removed', () => {
  const ancestor = addMeasurement(BASE, 'A', createMeasurement());

  const { value } = mergeWithLaterLocal({ ...ancestor, freqGHz: 23 }, BASE, [ancestor]);

  expect(value).toEqual({ ...BASE, freqGHz: 23 });
});

test('a measurement conflicts with a move of a site by 5.6 km, and stays off the new path', () => {
  const moved = changeSite(BASE, 'B', { lat: 0.05 });

  const merge = mergeWithLaterLocal(moved, addMeasurement(BASE, 'A', createMeasurement()));

  expect(merge).toEqual({ value: moved, hasConflict: true });
});

test.each([
  ['swapped the sites', BASE.siteB, { landmark: CHURCH, measurements: [createMeasurement()] }],
  ['swapped the sites and moved one', { ...BASE.siteB, lng: -0.02 }, { landmark: CHURCH }],
])('field data follows its site when the other side %s', (_, siteA, fieldData) => {
  const swapped = { ...BASE, siteA, siteB: BASE.siteA };

  const merge = mergeWithLaterLocal(changeSite(BASE, 'A', fieldData), swapped);

  expect(merge).toEqual({ value: changeSite(swapped, 'B', fieldData), hasConflict: false });
});

test('two landmarks for one end conflict, and the later wins', () => {
  const local = changeSite(BASE, 'A', { landmark: CHURCH });

  const merge = mergeWithLaterLocal(local, changeSite(BASE, 'A', { landmark: SILO }));

  expect(merge).toEqual({ value: local, hasConflict: true });
});

test('fetched values are no change', () => {
  const local = changeSite({ ...BASE, climate: TEST_CLIMATE }, 'A', { groundElevM: 120 });

  const merge = mergeWithLaterLocal(local, { ...BASE, freqGHz: 23 });

  expect(merge).toMatchObject({ value: { freqGHz: 23 }, hasConflict: false });
});

test('undoing an edit that may have been uploaded counts as a change', () => {
  const upload = { ...BASE, freqGHz: 11 };

  const merge = mergeWithLaterLocal(BASE, { ...upload, txPowerDbm: 10 }, [BASE, upload]);

  expect(merge).toEqual({ value: BASE, hasConflict: true });
});

test('different plans without a common ancestor conflict', () => {
  expect(mergeWithLaterLocal(BASE, { ...BASE, freqGHz: 23 }, []).hasConflict).toBe(true);
});
