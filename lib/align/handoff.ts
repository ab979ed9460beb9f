import { z } from 'zod';

import type { Draft } from '@/lib/draft/draft';
import { createContentFromDraft } from '@/lib/draft/draftContent';
import { linkContentSchema } from '@/lib/link/content';
import { getOtherSiteId, SITE_IDS } from '@/lib/link/sites';
import { settingsSchema } from '@/lib/settings/settings';

import type { Alignment } from './alignment';
import { expectedLevelSchema } from './expectedLevel';

export const handoffSchema = z.object({
  /** The id of the sender's saved link, which a receiver on the same account also has. */
  linkId: z.uuid().nullable(),
  /** The receiver's end. */
  siteId: z.enum(SITE_IDS),
  calculationSettings: settingsSchema.pick({ curvatureOn: true, kFactor: true }),
  expectedLevel: expectedLevelSchema,
  content: linkContentSchema,
});

/** What one crew sends to the other. */
export type Handoff = z.infer<typeof handoffSchema>;

/** For the end opposite `alignment`, without measurements. Null if the plan has an invalid field. */
export function createHandoff(draft: Draft, alignment: Alignment): Handoff | null {
  const content = createContentFromDraft(draft);
  if (!content) return null;
  // Parsing drops the display settings.
  return handoffSchema.parse({
    linkId: draft.baseline?.id ?? null,
    siteId: getOtherSiteId(alignment.siteId),
    calculationSettings: alignment.calculationSettings,
    expectedLevel: alignment.expectedLevel,
    content: {
      ...content,
      siteA: { ...content.siteA, measurements: undefined },
      siteB: { ...content.siteB, measurements: undefined },
    },
  });
}
