import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import {
  applyPlanChange,
  describePlanChange,
  type PlanChange,
  revertPlanChange,
} from '@/lib/availability/planChange';

/** Returns a function that changes the open link and offers Undo. */
export function useApplyChange(): (change: PlanChange) => void {
  const { getDraft, updatePlan } = useDraftActions();
  const showToast = useShowToast();
  return (change) => {
    const previousPlan = getDraft().plan;
    updatePlan((plan) => applyPlanChange(plan, change));
    showToast({
      tone: 'success',
      message: `Applied: ${describePlanChange(change)}`,
      action: {
        label: 'Undo',
        onPress: () => updatePlan((plan) => revertPlanChange(plan, previousPlan)),
      },
    });
  };
}
