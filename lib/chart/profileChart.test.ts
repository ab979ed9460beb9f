import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { analyzeScenario, createSpikes, type PathScenario } from '@/test/fixtures/path';

import { buildAxes } from './axes';
import { buildProfileChart, projectMarker } from './profileChart';
import { buildTerrainSegments } from './terrainSegments';
import { buildThumbnail } from './thumbnail';

const OPTIONS = {
  width: 320,
  height: 200,
  padding: { left: 10, right: 10, top: 10, bottom: 10 },
  hasWorstCase: true,
};

test('thinning 10,001 points keeps a peak and a dip that are one sample wide', () => {
  const analysis = analyzeScenario({
    pointCount: 10_001,
    computeElevationM: createSpikes({ 3: 77, 7: -9 }),
  });

  const [segment] = buildTerrainSegments(analysis, 100);

  expect(segment.length).toBeLessThanOrEqual(102);
  expect(segment.map((point) => point.groundElevM)).toEqual(expect.arrayContaining([77, -9]));
});

test('no terrain is drawn across a gap', () => {
  const chart = buildProfileChart(
    analyzeScenario({ computeElevationM: createSpikes({ 5: null }) }),
    OPTIONS,
  );

  expect(chart.terrainLinePath.match(/M[\d.]+/g)).toEqual(['M10', 'M163']);
  expect(chart.gaps).toEqual([{ x: expect.closeTo(157), width: expect.closeTo(6) }]);
});

test('the bulge of a flat 50 km path is drawn above the line of sight', () => {
  const analysis = analyzeScenario({ distanceKm: 50 });

  const marker = projectMarker(
    buildProfileChart(analysis, OPTIONS),
    analysis,
    analysis.criticalPoint!,
  );

  expect(marker.x).toBe(160);
  expect(marker.surfaceY).toBeLessThan(marker.rayY!);
});

test('an empty antenna height removes that mast and the beam', () => {
  const chart = buildProfileChart(
    analyzeScenario({ siteA: { antennaHeightM: undefined } }),
    OPTIONS,
  );

  expect(chart).toMatchObject({
    masts: [{ siteId: 'B' }],
    lineOfSightPath: '',
    fresnelZonePath: '',
  });
});

test.each<[string, PathScenario]>([
  ['no known terrain', { computeElevationM: () => null }],
  ['antennas on flat ground', { heightM: 0, distanceKm: 0.02, freqGHz: undefined }],
  ['two points', { pointCount: 2 }],
])('a path with %s has finite coordinates', (_, scenario) => {
  const analysis = analyzeScenario(scenario);
  const chart = buildProfileChart(analysis, OPTIONS);

  expect(JSON.stringify([chart, buildAxes(chart, analysis, DEFAULT_SETTINGS)])).not.toMatch(
    /NaN|Infinity|null/,
  );
});

test.each([
  ['km', ['0', '2', '4', '6', '8', '10']],
  ['mi', ['0', '1', '2', '3', '4', '5', '6']],
] as const)('distance ticks are round numbers in %s', (distUnit, expected) => {
  const analysis = analyzeScenario();

  const axes = buildAxes(buildProfileChart(analysis, OPTIONS), analysis, {
    ...DEFAULT_SETTINGS,
    distUnit,
  });

  expect(axes.distanceTicks.map((tick) => tick.label)).toEqual(expected);
});

test('the thumbnail of 10,000 points is under a kilobyte', () => {
  const analysis = analyzeScenario({
    pointCount: 10_000,
    computeElevationM: (distKm) => 90 * Math.sin(40 * distKm),
  });

  expect(JSON.stringify(buildThumbnail(analysis)).length).toBeLessThan(1000);
});
