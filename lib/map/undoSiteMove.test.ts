import type { DraftPlan } from '@/lib/link/draftPlan';
import { moveSite, swapSites, updateSite } from '@/lib/link/editPlan';
import { changeSite, createCompleteLinkContent } from '@/test/fixtures/links';

import { type SiteMove, undoSiteMove } from './undoSiteMove';

const planBefore: DraftPlan = changeSite(createCompleteLinkContent(), 'B', {
  groundElevM: 101,
  accuracyM: 4,
});
const planAfter = moveSite(planBefore, 'B', { lat: 0.2, lng: 0.2 });
const move: SiteMove = { siteId: 'B', planBefore, planAfter };

test('the plan is restored with its automatic elevation, accuracy and climate', () => {
  const fetchedPlan = updateSite(planAfter, 'B', { groundElevM: 250 });

  expect(undoSiteMove(fetchedPlan, move)).toEqual(planBefore);
});

test('an antenna height that was typed after the move is kept', () => {
  const editedPlan = updateSite(planAfter, 'B', { antennaHeightM: 45 });

  expect(undoSiteMove(editedPlan, move).siteB).toEqual({ ...planBefore.siteB, antennaHeightM: 45 });
});

test('the moved site is restored at the other end after a swap', () => {
  expect(undoSiteMove(swapSites(planAfter), move)).toEqual(swapSites(planBefore));
});

test('a site that has moved again is left alone', () => {
  const editedPlan = moveSite(planAfter, 'B', { lat: 0.3, lng: 0.3 });

  expect(undoSiteMove(editedPlan, move)).toBe(editedPlan);
});

test('the previous climate is not restored once the other site has moved', () => {
  const editedPlan = moveSite(planAfter, 'A', { lat: 0.5, lng: 0.5 });

  expect(undoSiteMove(editedPlan, move).climate).toBeUndefined();
});
