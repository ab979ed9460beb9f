import { useMemo, useState } from 'react';

import { useDraft } from '@/context/draft';
import { useProfileRequest } from '@/context/draftTerrain';
import { useSettings } from '@/context/settings';
import { useIsSettled } from '@/context/useIsSettled';
import { type AnalyzePlan, createLinkAnalyzer } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';

const DEBOUNCE_MS = 150;

/**
 * Runs `computeAlternatives` on the open link. It analyzes many plans and takes several frames, so
 * it is debounced and the edit itself renders first.
 */
export function useAlternatives<T>(
  computeAlternatives: (plan: DraftPlan, analyzePlan: AnalyzePlan) => T,
): T {
  const settings = useSettings();
  const { data: profile } = useProfileRequest();
  const currentPlan = useDraft((draft) => draft.plan);
  const [settledPlan, setSettledPlan] = useState(currentPlan);
  const isSettled = useIsSettled(currentPlan, DEBOUNCE_MS);
  if (isSettled && settledPlan !== currentPlan) setSettledPlan(currentPlan);

  const analyzePlan = useMemo(() => createLinkAnalyzer(profile, settings), [profile, settings]);
  return useMemo(
    () => computeAlternatives(settledPlan, analyzePlan),
    [computeAlternatives, settledPlan, analyzePlan],
  );
}
