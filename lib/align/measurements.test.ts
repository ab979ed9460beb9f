import {
  createDraftFromLink,
  type Draft,
  EMPTY_DRAFT,
  getSaveStatus,
  SAMPLE_DRAFT,
} from '@/lib/draft/draft';
import { loadDraftEditor } from '@/lib/draft/draftEditor';
import { moveSite, swapSites } from '@/lib/link/editPlan';
import type { SiteId } from '@/lib/link/sites';
import { saveDraft } from '@/lib/savedLinks/saveDraft';
import { INVALID_ENTRY } from '@/test/fixtures/availability';
import {
  createDevice,
  createSyncedDevices,
  syncDevices,
  type TestDevice,
} from '@/test/fixtures/devices';
import { changeSite, createMeasurement } from '@/test/fixtures/links';

import { deleteMeasurement, recordMeasurement } from './measurements';

const MEASUREMENT = createMeasurement();

async function openDraft({ storage, linkStore }: TestDevice, draft: Draft) {
  const { actions } = await loadDraftEditor(storage);
  actions.replaceDraft(draft);
  const getTarget = (siteId: SiteId) => ({ linkStore, siteId, draftActions: actions });
  return { ...actions, linkStore, getTarget };
}

async function openSavedLink() {
  const device = await createDevice();
  return openDraft(device, createDraftFromLink(await device.createLink()));
}

test('an unsaved link is saved with its measurement, under the names of its sites', async () => {
  const editor = await openDraft(await createDevice(), { ...SAMPLE_DRAFT, name: '' });

  await recordMeasurement(editor.getTarget('B'), MEASUREMENT);

  expect(editor.linkStore.getLinks()).toMatchObject([
    { name: 'Ridge – Water tower', siteB: { measurements: [MEASUREMENT] } },
  ]);
  expect(getSaveStatus(editor.getDraft())).toBe('saved');
});

test.each([23, INVALID_ENTRY])(
  'an unsaved frequency of %j stays in the draft alone',
  async (freqGHz) => {
    const editor = await openSavedLink();
    editor.updatePlan((plan) => ({ ...plan, freqGHz }));

    await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

    const siteA = { measurements: [MEASUREMENT] };
    expect(editor.linkStore.getLinks()).toMatchObject([{ freqGHz: 18, siteA }]);
    expect(editor.getDraft().plan).toMatchObject({ freqGHz, siteA });
  },
);

test('saving the other edits afterwards keeps the measurement once, without a conflict', async () => {
  const editor = await openSavedLink();
  editor.updatePlan((plan) => ({ ...plan, freqGHz: 23 }));
  await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

  const draft = editor.getDraft();
  await saveDraft(editor.linkStore, { draft, name: draft.name, targetId: draft.baseline!.id });

  expect(editor.linkStore.getLinks()).toMatchObject([
    { freqGHz: 23, siteA: { measurements: [MEASUREMENT] } },
  ]);
});

test('after an unsaved swap, the measurement is stored at the site where it was taken', async () => {
  const editor = await openSavedLink();
  editor.updatePlan(swapSites);

  await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

  const tower = { name: 'Tower', measurements: [MEASUREMENT] };
  expect(editor.linkStore.getLinks()[0].siteB).toMatchObject(tower);
  expect(editor.getDraft().plan.siteA).toMatchObject(tower);
});

test('after an unsaved correction of a site by 111 m, the saved link gets the measurement', async () => {
  const editor = await openSavedLink();
  editor.updatePlan((plan) => moveSite(plan, 'B', { lat: 0.001, lng: 0.1 }));

  await recordMeasurement(editor.getTarget('B'), MEASUREMENT);

  expect(editor.linkStore.getLinks()).toMatchObject([
    { siteB: { lat: 0, measurements: [MEASUREMENT] } },
  ]);
});

describe('after an unsaved move of a site by 5.6 km', () => {
  const OTHER_POSITION = { lat: 0.05, lng: 0.1 };

  test('a measurement goes into a new link, and the saved link is unchanged', async () => {
    const editor = await openSavedLink();
    const [savedLink] = editor.linkStore.getLinks();
    editor.updatePlan((plan) => moveSite(plan, 'B', OTHER_POSITION));

    await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

    expect(editor.linkStore.getLink(savedLink.id)).toEqual(savedLink);
    expect(editor.linkStore.getLink(editor.getDraft().baseline!.id)).toMatchObject({
      siteA: { measurements: [MEASUREMENT] },
      siteB: OTHER_POSITION,
    });
  });
});

test('a stored link whose site has moved by 5.6 km does not receive the measurement', async () => {
  const editor = await openSavedLink();
  const { id } = editor.getDraft().baseline!;
  await editor.linkStore.updateLink(id, (link) => changeSite(link, 'B', { lat: 0.05 }));

  await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

  expect(editor.linkStore.getLink(id)!.siteA.measurements).toBeUndefined();
  expect(editor.getDraft().baseline!.siteA.measurements).toEqual([MEASUREMENT]);
});

test('a link that was deleted meanwhile is created again with the measurement', async () => {
  const editor = await openSavedLink();
  await editor.linkStore.deleteLink(editor.getDraft().baseline!.id);

  await recordMeasurement(editor.getTarget('A'), MEASUREMENT);

  expect(editor.linkStore.getLinks()).toMatchObject([{ siteA: { measurements: [MEASUREMENT] } }]);
});

test('a link opened during the write does not receive the measurement', async () => {
  const editor = await openSavedLink();

  const write = recordMeasurement(editor.getTarget('A'), MEASUREMENT);
  editor.replaceDraft(EMPTY_DRAFT);
  await write;

  expect(editor.getDraft()).toBe(EMPTY_DRAFT);
});

test('deleting a measurement keeps the others', async () => {
  const editor = await openSavedLink();
  const mistypedMeasurement = createMeasurement({ rxDbm: -4 });
  await recordMeasurement(editor.getTarget('A'), MEASUREMENT);
  await recordMeasurement(editor.getTarget('A'), mistypedMeasurement);

  await deleteMeasurement(editor.getTarget('A'), mistypedMeasurement.id);

  expect(editor.linkStore.getLinks()[0].siteA.measurements).toEqual([MEASUREMENT]);
});

test('two phones that record one end each both end up with both measurements', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const otherMeasurement = createMeasurement({ rxDbm: -47 });
  const phoneEditor = await openDraft(phone, createDraftFromLink(phone.getLinks()[0]));
  const tabletEditor = await openDraft(tablet, createDraftFromLink(tablet.getLinks()[0]));

  await recordMeasurement(phoneEditor.getTarget('A'), MEASUREMENT);
  await recordMeasurement(tabletEditor.getTarget('B'), otherMeasurement);
  await syncDevices(phone, tablet, phone);

  const expected = [
    { siteA: { measurements: [MEASUREMENT] }, siteB: { measurements: [otherMeasurement] } },
  ];
  expect(phone.getLinks()).toMatchObject(expected);
  expect(tablet.getLinks()).toMatchObject(expected);
});
