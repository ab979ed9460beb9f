import { moveSite, setCoordinates, swapSites, updateSite } from '@/lib/link/editPlan';
import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { saveDraft } from '@/lib/savedLinks/saveDraft';
import { createFakeStorage } from '@/test/fakes/storage';
import { changeSite, createLinkContent, createMeasurement } from '@/test/fixtures/links';

import { createDraftFromLink, getSaveStatus } from './draft';
import { loadDraftEditor } from './draftEditor';

const CHURCH = { name: 'Church', lat: 0.01, lng: 0.01 };
const SILO = { name: 'Silo', lat: 0.01, lng: 0.09 };
const SITE_A_FIELD_DATA = { landmark: CHURCH, measurements: [createMeasurement()] };
const SITE_B_FIELD_DATA = { landmark: SILO, measurements: [createMeasurement()] };
/** 5.6 km north of site B, which is at 0, 0.1. */
const OTHER_POSITION = { lat: 0.05, lng: 0.1 };

async function openSavedLink() {
  const storage = createFakeStorage();
  const store = await loadLinkStore(storage);
  const content = changeSite(createLinkContent(), 'A', SITE_A_FIELD_DATA);
  await store.createLink(changeSite(content, 'B', SITE_B_FIELD_DATA));
  const [link] = store.getLinks();
  const { actions } = await loadDraftEditor(storage);
  actions.replaceDraft(createDraftFromLink(link));
  return { ...actions, store, link };
}

async function openLinkAndMoveSiteB() {
  const editor = await openSavedLink();
  editor.updatePlan((plan) => moveSite(plan, 'B', OTHER_POSITION));
  return editor;
}

describe('after a move of site B by 5.6 km', () => {
  test('a new link has no measurements, and the saved link keeps its own', async () => {
    const { store, link, getDraft } = await openLinkAndMoveSiteB();

    await saveDraft(store, { draft: getDraft(), name: 'Second hop', targetId: null });

    const { siteA, siteB } = store.getLinks().find(({ name }) => name === 'Second hop')!;
    expect([siteA.measurements, siteB.measurements]).toEqual([undefined, undefined]);
    expect(store.getLink(link.id)).toEqual(link);
  });

  test('overwriting keeps the measurements in a copy with the previous path', async () => {
    const { store, link, getDraft } = await openLinkAndMoveSiteB();

    await saveDraft(store, { draft: getDraft(), name: link.name, targetId: link.id });

    expect(store.getLink(link.id)!.siteA.measurements).toBeUndefined();
    expect(store.getLinks().filter(({ id }) => id !== link.id)).toMatchObject([
      { name: 'Hill–Tower (previous path)', siteA: link.siteA, siteB: link.siteB },
    ]);
  });

  test('only site A keeps its landmark', async () => {
    const { siteA, siteB } = (await openLinkAndMoveSiteB()).getDraft().plan;

    expect([siteA.landmark, siteB.landmark]).toEqual([CHURCH, undefined]);
  });

  test('a newly marked landmark survives a further move', async () => {
    const editor = await openLinkAndMoveSiteB();
    const landmark = { name: 'Chimney', lat: 0.05, lng: 0.09 };
    editor.updatePlan((plan) => updateSite(plan, 'B', { landmark }));

    editor.updatePlan((plan) => moveSite(plan, 'B', { lat: 0.0501, lng: 0.1 }));

    expect(editor.getDraft().plan.siteB.landmark).toEqual(landmark);
  });

  test('retyping the saved latitude restores all field data', async () => {
    const editor = await openLinkAndMoveSiteB();

    editor.updatePlan((plan) => setCoordinates(plan, 'B', { lat: null }));
    editor.updatePlan((plan) => setCoordinates(plan, 'B', { lat: 0 }));

    expect(getSaveStatus(editor.getDraft())).toBe('saved');
  });
});

test('a correction of a site by 111 m keeps its field data', async () => {
  const editor = await openSavedLink();

  editor.updatePlan((plan) => moveSite(plan, 'B', { lat: 0.001, lng: 0.1 }));

  expect(editor.getDraft().plan.siteB).toMatchObject(SITE_B_FIELD_DATA);
});

test('a swap keeps the field data with its site', async () => {
  const editor = await openSavedLink();

  editor.updatePlan(swapSites);

  expect(editor.getDraft().plan).toMatchObject({
    siteA: SITE_B_FIELD_DATA,
    siteB: SITE_A_FIELD_DATA,
  });
});
