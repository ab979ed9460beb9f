import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDraftPath } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { useCurrentTime } from '@/context/useCurrentTime';
import { formatCount } from '@/lib/format/count';
import { formatDistance } from '@/lib/format/figures';
import { formatRelativeTime } from '@/lib/format/relativeTime';
import { computeDistanceKm } from '@/lib/geo/geodesy';
import type { Link } from '@/lib/link/schema';
import { countMeasurements, hasMeasurementsOfOtherPath } from '@/lib/link/sites';

const PREVIOUS_PATH_NOTE =
  ' A site has moved, so the previous path is kept as a separate link, with its readings.';

interface NameInUseNoticeProps {
  link: Link;
  /** Whether the draft was loaded from `link`. */
  isOpenLink: boolean;
}

function describeMeasurementLoss(link: Link): string {
  const count = countMeasurements(link);
  return count === 0 ? '' : ` Overwriting it removes its ${formatCount(count, 'reading')}.`;
}

export function NameInUseNotice({ link, isOpenLink }: NameInUseNoticeProps): ReactElement {
  const distance = formatDistance(computeDistanceKm(link.siteA, link.siteB), useSettings());
  const summary = `${distance}, edited ${formatRelativeTime(link.updatedAt, useCurrentTime())}.`;
  const path = useDraftPath();
  if (isOpenLink) {
    const note = path && hasMeasurementsOfOtherPath(link, path) ? PREVIOUS_PATH_NOTE : '';
    return (
      <Notice
        tone="info"
        icon={Copy}
        title="Overwrite the saved version?"
        message={summary + note}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={Copy}
      title="A link with this name exists"
      message={summary + describeMeasurementLoss(link)}
    />
  );
}
