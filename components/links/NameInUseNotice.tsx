import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/context/settings';
import { useCurrentTime } from '@/context/useCurrentTime';
import { formatCount } from '@/lib/format/count';
import { formatDistance } from '@/lib/format/figures';
import { formatRelativeTime } from '@/lib/format/relativeTime';
import { computeDistanceKm } from '@/lib/geo/geodesy';
import type { Link } from '@/lib/link/schema';

interface NameInUseNoticeProps {
  link: Link;
  /** Whether the draft was loaded from `link`. */
  isOpenLink: boolean;
}

function describeMeasurementLoss({ siteA, siteB }: Link): string {
  const count = (siteA.measurements?.length ?? 0) + (siteB.measurements?.length ?? 0);
  return count === 0 ? '' : ` Overwriting it removes its ${formatCount(count, 'reading')}.`;
}

export function NameInUseNotice({ link, isOpenLink }: NameInUseNoticeProps): ReactElement {
  const distance = formatDistance(computeDistanceKm(link.siteA, link.siteB), useSettings());
  const summary = `${distance}, edited ${formatRelativeTime(link.updatedAt, useCurrentTime())}.`;
  if (isOpenLink) {
    return (
      <Notice tone="info" icon={Copy} title="Overwrite the saved version?" message={summary} />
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
