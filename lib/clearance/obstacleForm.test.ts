import { getPath } from '@/lib/link/sites';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createObstacle, createPlan } from '@/test/fixtures/path';

import {
  createDistanceFormat,
  createObstacleFormValues,
  type ObstacleFormValues,
  parseObstacleForm,
} from './obstacleForm';
import { locateObstacle } from './obstacles';

const path = getPath(createPlan({ distanceKm: 10 }))!;

function submitForm(
  changes: Partial<ObstacleFormValues>,
  obstacle?: ReturnType<typeof createObstacle>,
) {
  const original = obstacle ? locateObstacle(obstacle, path, 18) : null;
  const context = {
    id: obstacle?.id ?? 'new',
    original,
    path,
    freqGHz: 18,
    settings: DEFAULT_SETTINGS,
  };
  return parseObstacleForm({ ...createObstacleFormValues(context), ...changes }, context);
}

test('coordinates on the path are stored as typed', () => {
  const result = submitForm({
    positionMode: 'coordinates',
    coordinatesText: '45.03, 0.0001',
    heightM: 18,
  });

  expect(result).toMatchObject({ obstacle: { lat: 45.03, lng: 0.0001, heightM: 18 } });
});

// At 45° N, 0.001° of longitude is 78.6 m.
test('coordinates beside the path are refused with their distance from it', () => {
  const result = submitForm({
    positionMode: 'coordinates',
    coordinatesText: '45.03, 0.001',
    heightM: 18,
  });

  expect(result).toEqual({
    ok: false,
    errors: { coordinatesText: 'This position is 79 m from the path' },
  });
});

test.each([0.0002, 0.01])('a new height does not move an obstacle at longitude %d', (lng) => {
  const obstacle = createObstacle(3, 18, { lng });

  expect(submitForm({ heightM: 20 }, obstacle)).toEqual({
    ok: true,
    obstacle: { ...obstacle, heightM: 20 },
  });
});

test.each(['0', '10'])('a distance of %s km is refused because a site stands there', (text) => {
  expect(createDistanceFormat(path, DEFAULT_SETTINGS).parse(text)).toEqual({
    ok: false,
    error: 'Must be 0.001 to 9.999 km',
  });
});

test('a distance in miles is stored in kilometers', () => {
  const format = createDistanceFormat(path, { ...DEFAULT_SETTINGS, distUnit: 'mi' });

  expect(format.parse('2 miles')).toEqual({ ok: true, value: 3.218688 });
});
