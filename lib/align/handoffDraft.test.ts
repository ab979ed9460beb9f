import { getSaveStatus } from '@/lib/draft/draft';
import { createLevelLink, createTestHandoff } from '@/test/fixtures/align';
import { createDevice } from '@/test/fixtures/devices';
import {
  addMeasurement,
  changeSite,
  createLinkContent,
  createMeasurement,
} from '@/test/fixtures/links';

import { createDraftFromHandoff } from './handoffDraft';

async function saveLink(content = createLevelLink()) {
  return (await createDevice()).createLink(content);
}

test('a saved link with the same name on another path is not the same link', async () => {
  const link = await saveLink(changeSite(createLevelLink(), 'B', { lat: 1 }));

  expect(createDraftFromHandoff(createTestHandoff(), [link]).baseline).toBeNull();
});

test('the link with the sender’s id opens as saved, with its measurements', async () => {
  const measurement = createMeasurement();
  const link = await saveLink(addMeasurement(createLevelLink(), 'B', measurement));

  const draft = createDraftFromHandoff(createTestHandoff({ linkId: link.id }), [link]);

  expect(getSaveStatus(draft)).toBe('saved');
  expect(draft.plan.siteB.measurements).toEqual([measurement]);
});

test('a plan that differs from the link with its id opens as unsaved edits of that link', async () => {
  const link = await saveLink(changeSite(createLevelLink(), 'B', { lat: 0.001 }));

  const draft = createDraftFromHandoff(createTestHandoff({ linkId: link.id }), [link]);

  expect(draft).toMatchObject({ baseline: link, plan: { siteB: { lat: 0 } } });
});

test('a plan that was saved and renamed is found again without its id', async () => {
  const link = await saveLink(createLevelLink({ name: 'Job 17' }));

  expect(createDraftFromHandoff(createTestHandoff(), [link])).toMatchObject({
    name: 'Job 17',
    baseline: link,
  });
});

test('a saved link without elevations receives those of the sender', async () => {
  const link = await saveLink(createLinkContent());

  const { plan } = createDraftFromHandoff(createTestHandoff({ linkId: link.id }), [link]);

  expect(plan.siteA.groundElevM).toBe(100);
});
