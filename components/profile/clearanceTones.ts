import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { type Tone, TONES } from '@/components/ui/theme';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';
import type { ColorToken } from '@/lib/theme/palettes';

export const CLEARANCE_TONES: Record<ClearanceStatus, Tone> = {
  clear: 'success',
  marginal: 'warning',
  blocked: 'danger',
  unknown: 'neutral',
};

export const CLEARANCE_ICONS = {
  clear: CircleCheck,
  marginal: TriangleAlert,
  blocked: CircleX,
  unknown: CircleDashed,
};

export function getClearanceColor(status: ClearanceStatus): ColorToken {
  return TONES[CLEARANCE_TONES[status]].color;
}
