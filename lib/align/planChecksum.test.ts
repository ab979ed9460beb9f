import { swapSites } from '@/lib/link/editPlan';
import {
  addMeasurement,
  changeSite,
  createLinkContent,
  createMeasurement,
  TEST_CLIMATE,
} from '@/test/fixtures/links';

import { computePlanChecksum } from './planChecksum';

const PLAN = createLinkContent();
const { lat, ...otherSiteFields } = PLAN.siteA;

test.each([
  ['a site name', changeSite(PLAN, 'A', { name: 'Ridge' })],
  ['a landmark', changeSite(PLAN, 'A', { landmark: { name: 'Church', lat: 0.01, lng: 0 } })],
  ['a measurement', addMeasurement(PLAN, 'B', createMeasurement())],
  ['a fetched elevation', changeSite(PLAN, 'A', { groundElevM: 100 })],
  ['a fetched climate', { ...PLAN, climate: TEST_CLIMATE }],
  ['the key order', { ...PLAN, siteA: { ...otherSiteFields, lat } }],
])('%s does not change the checksum', (_description, plan) => {
  expect(computePlanChecksum(plan)).toBe(computePlanChecksum(PLAN));
});

test.each([
  ['the transmit power', { ...PLAN, txPowerDbm: 21 }],
  ['an antenna height', changeSite(PLAN, 'B', { antennaHeightM: 31 })],
  ['a typed elevation', changeSite(PLAN, 'A', { groundElevM: 100, elevSource: 'manual' })],
  ['a swap of the sites', swapSites(PLAN)],
])('%s changes the checksum', (_description, plan) => {
  expect(computePlanChecksum(plan)).not.toBe(computePlanChecksum(PLAN));
});
