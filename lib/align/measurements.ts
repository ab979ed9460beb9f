import uniqBy from 'lodash/uniqBy';

import { createContentFromDraft } from '@/lib/draft/draftContent';
import {
  applyFieldDataEdit,
  type FieldDataEdit,
  type FieldDataTarget,
  saveFieldData,
  updateFieldData,
} from '@/lib/draft/fieldData';
import type { Link, Measurement } from '@/lib/link/schema';
import { createUniquelyNamedLink } from '@/lib/savedLinks/saveDraft';
import type { WriteResult } from '@/lib/storage/writeResult';

/** Stores `measurement` at once. A draft without a saved link between its sites becomes a new link. */
export async function recordMeasurement(
  target: FieldDataTarget,
  measurement: Measurement,
): Promise<WriteResult<Link>> {
  const { linkStore, draftActions, siteId } = target;
  const { name, plan } = draftActions.getDraft();
  const draftKey = draftActions.getDraftKey();
  const addMeasurement: FieldDataEdit = ({ measurements = [] }) => ({
    measurements: uniqBy([measurement, ...measurements], 'id'),
  });

  const update = await saveFieldData(target, addMeasurement);
  if (update.ok || update.error !== 'notFound') return update;

  const content = createContentFromDraft({
    name,
    plan: applyFieldDataEdit(plan, siteId, addMeasurement),
  });
  if (!content) return { ok: false, error: 'invalidLink' };
  const creation = await createUniquelyNamedLink(linkStore, content);
  // Another link may have been opened during the write.
  if (creation.ok && draftActions.getDraftKey() === draftKey) {
    draftActions.updateDraft((draft) => ({
      name: creation.value.name,
      plan: applyFieldDataEdit(draft.plan, siteId, addMeasurement),
      baseline: creation.value,
    }));
  }
  return creation;
}

export function deleteMeasurement(
  target: FieldDataTarget,
  measurementId: string,
): Promise<WriteResult<unknown>> {
  return updateFieldData(target, ({ measurements = [] }) => {
    const otherMeasurements = measurements.filter(({ id }) => id !== measurementId);
    return { measurements: otherMeasurements.length > 0 ? otherMeasurements : undefined };
  });
}
