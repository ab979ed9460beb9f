import { type ReactElement, useEffect } from 'react';

import { anchorManualClimate } from '@/lib/availability/climate';
import { anchorManualElevation } from '@/lib/link/editPlan';
import { addFetchedClimate, setAutomaticElevation } from '@/lib/link/fetchedValues';
import { needsAutomaticElevation } from '@/lib/link/groundElevation';
import type { SiteId } from '@/lib/link/sites';

import {
  useDraft,
  useDraftActions,
  useDraftFormState,
  useDraftPath,
  useSitePosition,
} from './draft';
import { useClimateRequest, useElevationRequest, useProfileRequest } from './draftTerrain';
import { useIsSettled } from './useIsSettled';

const DEBOUNCE_MS = 800;

/**
 * `profileElevationM` is the profile's end at this site. It replaces an automatic elevation from
 * other terrain data, which would raise or lower the antenna against the profile.
 */
function useGroundElevation(siteId: SiteId, profileElevationM?: number | null): void {
  const { updatePlan } = useDraftActions();
  const position = useSitePosition(siteId);
  const isMissing = useDraft(({ plan }) => needsAutomaticElevation(plan[`site${siteId}`]));
  const currentEntry = useDraft(({ plan }) => plan[`site${siteId}`].groundElevM);
  const isSettled = useIsSettled(position, DEBOUNCE_MS);
  const { data } = useElevationRequest(siteId, { enabled: isMissing && isSettled });
  const elevationM = profileElevationM ?? data?.elevationM;

  useEffect(() => {
    if (position) updatePlan((plan) => setAutomaticElevation(plan, siteId, position, elevationM));
  }, [currentEntry, elevationM, isMissing, position, siteId, updatePlan]);

  useEffect(() => {
    if (isSettled) updatePlan((plan) => anchorManualElevation(plan, siteId));
  }, [isSettled, siteId, updatePlan]);
}

function useAutomaticClimate(isPathSettled: boolean): void {
  const { updatePlan } = useDraftActions();
  const path = useDraftPath();
  const isMissing = useDraft(({ plan }) => plan.climate === undefined);
  const { data: climate } = useClimateRequest({ enabled: isMissing && isPathSettled });

  useEffect(() => {
    if (!isMissing || path === null || climate === null) return;
    updatePlan((plan) => addFetchedClimate(plan, path, climate));
  }, [climate, isMissing, path, updatePlan]);

  useEffect(() => {
    if (isPathSettled) updatePlan(anchorManualClimate);
  }, [isPathSettled, updatePlan]);
}

function TerrainRequests(): null {
  const isPathSettled = useIsSettled(useDraftPath(), DEBOUNCE_MS);
  const { data: profile } = useProfileRequest({ enabled: isPathSettled });
  useGroundElevation('A', profile?.points.at(0)?.elevationM);
  useGroundElevation('B', profile?.points.at(-1)?.elevationM);
  useAutomaticClimate(isPathSettled);
  return null;
}

/** Requests the draft's elevations, profile and climate. A newly opened link skips the debounce. */
export function DraftTerrainLoader(): ReactElement {
  return <TerrainRequests key={useDraftFormState((state) => state.draftKey)} />;
}
