import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { CLEARANCE_LABELS } from '@/lib/clearance/describeClearance';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';

import { CLEARANCE_ICONS, CLEARANCE_TONES } from './clearanceTones';

interface ClearanceBadgeProps {
  status: ClearanceStatus;
  /** "Path clear" or "Clear". */
  wording?: 'long' | 'short';
}

export const ClearanceBadge = memo(function ClearanceBadge({
  status,
  wording = 'long',
}: ClearanceBadgeProps): ReactElement {
  return (
    <Badge
      tone={CLEARANCE_TONES[status]}
      icon={CLEARANCE_ICONS[status]}
      label={CLEARANCE_LABELS[status][wording]}
    />
  );
});
