import { useMemo } from 'react';

import { useDraft } from '@/context/draft';
import { useProfileRequest } from '@/context/draftTerrain';
import { useSettings } from '@/context/settings';
import { analyzeClearance } from '@/lib/clearance/analyzePath';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';

/** The open link's clearance alone, in half the time of `useLinkAnalysis` for each slider step. */
export function useClearanceAnalysis(): ClearanceAnalysis | null {
  const plan = useDraft((draft) => draft.plan);
  const { data: profile } = useProfileRequest();
  const { kFactor } = useSettings();
  return useMemo(() => analyzeClearance(plan, profile, kFactor), [plan, profile, kFactor]);
}
