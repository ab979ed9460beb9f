import { useState } from 'react';

import { useDraft, useDraftActions, useDraftFormState } from '@/context/draft';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getSitePosition, type SiteId } from '@/lib/link/sites';
import { computeLinkRegion, computeRegionAround, type MapRegion } from '@/lib/map/region';

interface CameraState {
  /** Identifies the link and the coordinates that the camera was last fitted to. */
  fitKey: string;
  region: MapRegion | null;
  /** There is no site to fit to, and the user has not used the map yet. */
  isUnpositioned: boolean;
}

export interface MapCamera extends Omit<CameraState, 'fitKey'> {
  /** Null when no site has a position. */
  fitToLink: (() => void) | null;
  /** Does nothing if the camera has changed since this render, so a late fix interrupts no pan. */
  centerOnPosition: (position: Coordinates) => void;
  /** Leaves the camera to the user until the next fit. */
  clearRegion: () => void;
  /** Call after a site was moved on the map, where it is in view already. */
  skipRefit: () => void;
}

/**
 * Decides what the map shows: the link, or the surroundings of `focusedSiteId`. It refits when
 * another link is opened or the coordinates change.
 */
export function useMapCamera(focusedSiteId: SiteId | null): MapCamera {
  const { getDraft } = useDraftActions();
  const plan = useDraft((draft) => draft.plan);
  const draftKey = useDraftFormState((state) => state.draftKey);
  const linkRegion = computeLinkRegion(getSitePosition(plan.siteA), getSitePosition(plan.siteB));

  function createFitKey({ siteA, siteB }: DraftPlan): string {
    return JSON.stringify([
      draftKey,
      focusedSiteId,
      getSitePosition(siteA),
      getSitePosition(siteB),
    ]);
  }

  function createFittedState(): CameraState {
    const focusedPosition = focusedSiteId && getSitePosition(plan[`site${focusedSiteId}`]);
    const region = focusedPosition ? computeRegionAround(focusedPosition) : linkRegion;
    return { fitKey: createFitKey(plan), region, isUnpositioned: region === null };
  }

  function createState(region: MapRegion | null): CameraState {
    return { fitKey: createFitKey(getDraft().plan), region, isUnpositioned: false };
  }

  const [state, setState] = useState(createFittedState);
  if (state.fitKey !== createFitKey(plan)) setState(createFittedState());

  return {
    region: state.region,
    isUnpositioned: state.isUnpositioned,
    fitToLink: linkRegion && (() => setState(createState(linkRegion))),
    centerOnPosition: (position) => {
      const region = computeRegionAround(position);
      setState((current) =>
        current === state ? { ...current, region, isUnpositioned: false } : current,
      );
    },
    clearRegion: () => setState(createState(null)),
    skipRefit: () => setState(createState(state.region)),
  };
}
