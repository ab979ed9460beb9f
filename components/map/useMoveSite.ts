import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { formatShortDistance } from '@/lib/format/figures';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceM } from '@/lib/geo/geodesy';
import { moveSite } from '@/lib/link/editPlan';
import { getSitePosition, type SiteId } from '@/lib/link/sites';
import { undoSiteMove } from '@/lib/map/undoSiteMove';

/** Returns a function that moves a site, and offers Undo if that replaced a position. */
export function useMoveSite(): (siteId: SiteId, position: Coordinates) => void {
  const { getDraft, getDraftKey, updatePlan } = useDraftActions();
  const settings = useSettings();
  const showToast = useShowToast();

  return (siteId, position) => {
    const draftKey = getDraftKey();
    const planBefore = getDraft().plan;
    const planAfter = moveSite(planBefore, siteId, position);
    updatePlan(() => planAfter);

    function undoMove(): void {
      if (getDraftKey() !== draftKey) return;
      updatePlan((plan) => undoSiteMove(plan, { siteId, planBefore, planAfter }));
    }

    const previousPosition = getSitePosition(planBefore[`site${siteId}`]);
    if (previousPosition === null) return;
    const distanceM = computeDistanceM(previousPosition, position);
    showToast({
      tone: 'info',
      message: `Site ${siteId} moved ${formatShortDistance(distanceM, settings)}`,
      action: { label: 'Undo', onPress: undoMove },
    });
  };
}
