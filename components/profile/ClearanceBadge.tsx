import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { CLEARANCE_LABELS } from '@/lib/path/describeClearance';
import type { ClearanceStatus } from '@/lib/path/pathAnalysis';

import { CLEARANCE_TONES } from './clearanceTones';

const ICONS = {
  clear: CircleCheck,
  marginal: TriangleAlert,
  blocked: CircleX,
  unknown: CircleDashed,
};

interface ClearanceBadgeProps {
  status: ClearanceStatus;
  /** "Path clear" or "Clear". */
  wording?: 'long' | 'short';
}

export function ClearanceBadge({ status, wording = 'long' }: ClearanceBadgeProps): ReactElement {
  return (
    <Badge
      tone={CLEARANCE_TONES[status]}
      icon={ICONS[status]}
      label={CLEARANCE_LABELS[status][wording]}
    />
  );
}
