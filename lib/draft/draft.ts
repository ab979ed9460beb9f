import { z } from 'zod';

import { RADIO_DEFAULTS, SITE_DEFAULTS } from '@/lib/link/defaults';
import { type DraftPlan, draftPlanSchema } from '@/lib/link/draftPlan';
import { hasSameInputs } from '@/lib/link/hasSameInputs';
import { SAMPLE_LINK } from '@/lib/link/sampleLink';
import { type Link, linkSchema } from '@/lib/link/schema';
import { hasSameSites } from '@/lib/link/sites';

import { copyMeasurements } from './savedFieldData';

export const draftSchema = z.object({
  name: z.string(),
  plan: draftPlanSchema,
  /** The saved version that the draft was loaded from or last saved as. */
  baseline: linkSchema.nullable(),
});

/** The link that is open in the Calculator. */
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  name: '',
  plan: { siteA: SITE_DEFAULTS, siteB: SITE_DEFAULTS, ...RADIO_DEFAULTS },
  baseline: null,
};

export const SAMPLE_DRAFT: Draft = { ...SAMPLE_LINK, baseline: null };

export function createDraftFromLink(link: Link): Draft {
  // Parsing drops the link's name and metadata from the plan.
  return { name: link.name, plan: draftPlanSchema.parse(link), baseline: link };
}

export const UNNAMED_DRAFT_TITLE = 'New link';

export function getDraftTitle(draft: Draft): string {
  return draft.name.trim() || UNNAMED_DRAFT_TITLE;
}

function hasContent(draft: Draft, name: string, plan: DraftPlan): boolean {
  return draft.name.trim() === name && hasSameInputs(draft.plan, plan);
}

export type SaveStatus = 'notSaved' | 'modified' | 'saved';

export function getSaveStatus(draft: Draft): SaveStatus {
  if (draft.baseline === null) return 'notSaved';
  return hasContent(draft, draft.baseline.name, draft.baseline) ? 'saved' : 'modified';
}

/** Whether replacing the draft would discard something that the user entered. */
export function hasUnsavedInput(draft: Draft): boolean {
  const isTemplate = [EMPTY_DRAFT, SAMPLE_DRAFT].some(({ name, plan }) =>
    hasContent(draft, name, plan),
  );
  return !isTemplate && getSaveStatus(draft) !== 'saved';
}

/**
 * Follows a change to the draft's saved link, made by sync or on another screen. `storedLink` is
 * null after a delete. Unsaved edits are never replaced.
 */
export function reconcileDraft(draft: Draft, storedLink: Link | null): Draft {
  const { baseline } = draft;
  if (baseline === null) return draft;
  if (storedLink === null) return { ...draft, baseline: null };

  if (getSaveStatus(draft) === 'saved' && !hasSameInputs(baseline, storedLink)) {
    return createDraftFromLink(storedLink);
  }
  if (!hasSameSites(baseline, storedLink)) return draft;

  // Measurements are stored when they are recorded, so they are never among the unsaved edits.
  const plan = copyMeasurements(draft.plan, storedLink);
  const updatedBaseline = copyMeasurements(baseline, storedLink);
  if (!hasSameInputs(updatedBaseline, storedLink))
    return { ...draft, plan, baseline: updatedBaseline };

  const isNameEdited = draft.name.trim() !== baseline.name;
  return { name: isNameEdited ? draft.name : storedLink.name, plan, baseline: storedLink };
}
