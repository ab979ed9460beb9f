import { setEntry, updateSite } from '@/lib/link/editPlan';
import { SAMPLE_LINK } from '@/lib/link/sampleLink';
import type { Link } from '@/lib/link/schema';
import { addMeasurement, createMeasurement } from '@/test/fixtures/links';

import {
  createDraftFromLink,
  EMPTY_DRAFT,
  getSaveStatus,
  hasUnsavedInput,
  reconcileDraft,
  SAMPLE_DRAFT,
} from './draft';

const LINK: Link = {
  ...SAMPLE_LINK.plan,
  id: '0b9f3f0e-5d53-4a5b-9d0c-0f2f6f1f7a11',
  ownerId: null,
  name: 'Hill–Tower',
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  syncState: 'local',
  deletedAt: null,
};
const SAVED_DRAFT = createDraftFromLink(LINK);
const EDITED_DRAFT = { ...SAVED_DRAFT, plan: setEntry(SAVED_DRAFT.plan, 'freqGHz', 23) };

describe('getSaveStatus', () => {
  test('reports an edited field', () => {
    expect(getSaveStatus(EDITED_DRAFT)).toBe('modified');
  });

  test('does not count a fetched elevation as an edit', () => {
    const plan = updateSite(SAVED_DRAFT.plan, 'A', { groundElevM: 460 });

    expect(getSaveStatus({ ...SAVED_DRAFT, plan })).toBe('saved');
  });
});

test.each([
  ['an empty form', false, EMPTY_DRAFT],
  ['the untouched sample', false, SAMPLE_DRAFT],
  ['a saved link', false, SAVED_DRAFT],
  ['an edited link', true, EDITED_DRAFT],
  ['a form with only a name', true, { ...EMPTY_DRAFT, name: 'Quarry' }],
])('hasUnsavedInput for %s is %s', (_description, expected, draft) => {
  expect(hasUnsavedInput(draft)).toBe(expected);
});

describe('reconcileDraft', () => {
  const pulledLink = { ...LINK, txPowerDbm: 10 };

  test('loads a pulled change into an unedited draft', () => {
    expect(reconcileDraft(SAVED_DRAFT, pulledLink).plan.txPowerDbm).toBe(10);
  });

  test('keeps unsaved edits and their baseline when a change is pulled', () => {
    expect(reconcileDraft(EDITED_DRAFT, pulledLink)).toEqual(EDITED_DRAFT);
  });

  test('adds a pulled measurement to a draft with unsaved edits', () => {
    const measurement = createMeasurement();

    const { plan } = reconcileDraft(EDITED_DRAFT, addMeasurement(LINK, 'B', measurement));

    expect(plan).toMatchObject({ freqGHz: 23, siteB: { measurements: [measurement] } });
  });

  test('keeps a pulled measurement out of a draft with another path', () => {
    const draft = { ...SAVED_DRAFT, plan: updateSite(SAVED_DRAFT.plan, 'A', { lat: 36 }) };

    const { plan } = reconcileDraft(draft, addMeasurement(LINK, 'B', createMeasurement()));

    expect(plan.siteB.measurements).toBeUndefined();
  });

  test('applies a rename without replacing unsaved edits', () => {
    const draft = reconcileDraft(EDITED_DRAFT, { ...LINK, name: 'Quarry' });

    expect(draft).toMatchObject({ name: 'Quarry', plan: { freqGHz: 23 } });
  });

  test('keeps the fields of a deleted link as an unsaved draft', () => {
    expect(reconcileDraft(SAVED_DRAFT, null)).toEqual({ ...SAVED_DRAFT, baseline: null });
  });
});
