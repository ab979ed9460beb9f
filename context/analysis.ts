import memoizeOne from 'memoize-one';

import { createLinkAnalyzer, type LinkAnalysis } from '@/lib/link/analyzeLink';

import { useDraft } from './draft';
import { useProfileRequest } from './draftTerrain';
import { useSettings } from './settings';

// Shared by all callers, so that one edit causes one calculation.
const getLinkAnalyzer = memoizeOne(createLinkAnalyzer);

/** Every result of the open link. The caller re-renders on each edit while its screen is focused. */
export function useLinkAnalysis(): LinkAnalysis {
  const plan = useDraft((draft) => draft.plan);
  const { data: profile } = useProfileRequest();
  const analyzePlan = getLinkAnalyzer(profile, useSettings());
  return analyzePlan(plan);
}
