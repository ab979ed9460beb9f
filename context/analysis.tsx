import memoizeOne from 'memoize-one';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useMemo,
} from 'react';

import { createLinkAnalyzer, type LinkAnalysis } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';

import { useDraft } from './draft';
import { useProfileRequest } from './draftTerrain';
import { useSettings } from './settings';
import { useRequiredContext } from './useRequiredContext';

// Shared by all callers, so that one edit causes one calculation.
const getLinkAnalyzer = memoizeOne(createLinkAnalyzer);

/** Every result of the open link. The caller re-renders on each edit while its screen is focused. */
export function useLinkAnalysis(): LinkAnalysis {
  const plan = useDraft((draft) => draft.plan);
  const { data: profile } = useProfileRequest();
  const analyzePlan = getLinkAnalyzer(profile, useSettings());
  return analyzePlan(plan);
}

interface DeferredAnalysis extends LinkAnalysis {
  /** The plan that the results belong to. */
  plan: DraftPlan;
}

const DeferredAnalysisContext = createContext<DeferredAnalysis | null>(null);

/** For a screen with fields: a keystroke renders its text first, and the results straight after. */
export function DeferredAnalysisProvider({ children }: PropsWithChildren): ReactElement {
  const plan = useDeferredValue(useDraft((draft) => draft.plan));
  const profile = useDeferredValue(useProfileRequest().data);
  const settings = useSettings();
  const analysis = useMemo(
    () => ({ ...getLinkAnalyzer(profile, settings)(plan), plan }),
    [plan, profile, settings],
  );
  return <DeferredAnalysisContext value={analysis}>{children}</DeferredAnalysisContext>;
}

export function useDeferredAnalysis(): DeferredAnalysis {
  return useRequiredContext(DeferredAnalysisContext, 'DeferredAnalysisProvider');
}
