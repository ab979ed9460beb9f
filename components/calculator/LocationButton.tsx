import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { LocationNotice } from '@/components/ui/LocationNotice';
import { Notice } from '@/components/ui/Notice';
import { useDraft, useDraftActions } from '@/context/draft';
import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import { formatHeight } from '@/lib/format/figures';
import { moveSite } from '@/lib/link/editPlan';
import type { SiteId } from '@/lib/link/sites';
import { acquireFix, type FixResult } from '@/lib/location/acquireFix';

const MAX_GOOD_ACCURACY_M = 50;

function FixAccuracy({
  accuracyM,
  isApproximate,
}: {
  accuracyM: number;
  isApproximate: boolean;
}): ReactElement {
  const accuracy = `±${formatHeight(accuracyM, useSettings(), 0)}`;
  if (accuracyM <= MAX_GOOD_ACCURACY_M) {
    return (
      <InlineMessage tone="neutral" icon={LocateFixed} message={`GPS position, ${accuracy}`} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`Rough position: ${accuracy}`}
      message={
        isApproximate
          ? 'Allow precise location for Clearhop in the phone’s settings, then try again.'
          : 'Wait a moment under open sky, then try again.'
      }
    />
  );
}

/** "Use my location", with the outcome of the last attempt below it. */
export function LocationButton({ siteId }: { siteId: SiteId }): ReactElement {
  const { location } = useServices();
  const { getDraft, getDraftKey, updatePlan } = useDraftActions();
  const accuracyM = useDraft(({ plan }) => plan[`site${siteId}`].accuracyM);
  const [isWaiting, setIsWaiting] = useState(false);
  const [result, setResult] = useState<FixResult | null>(null);

  async function moveSiteToFix(): Promise<void> {
    const draftKey = getDraftKey();
    const { lat, lng } = getDraft().plan[`site${siteId}`];
    setResult(null);
    setIsWaiting(true);
    const fix = await acquireFix(location);
    setIsWaiting(false);
    setResult(fix);

    if (fix.status !== 'acquired' || getDraftKey() !== draftKey) return;
    // Coordinates that were entered during the wait take precedence over the fix.
    const site = getDraft().plan[`site${siteId}`];
    if (site.lat !== lat || site.lng !== lng) return;
    updatePlan((plan) => moveSite(plan, siteId, fix.position, fix.accuracyM ?? undefined));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={isWaiting ? 'Finding your position…' : 'Use my location'}
        accessibilityLabel={`Use my location for site ${siteId}`}
        isLoading={isWaiting}
        onPress={() => void moveSiteToFix()}
      />
      {result && result.status !== 'acquired' && <LocationNotice failure={result.status} />}
      {accuracyM !== undefined && (
        <FixAccuracy
          accuracyM={accuracyM}
          isApproximate={result?.status === 'acquired' && result.isApproximate}
        />
      )}
    </>
  );
}
