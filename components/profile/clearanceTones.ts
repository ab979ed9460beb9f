import { type Tone, TONES } from '@/components/ui/theme';
import type { ClearanceStatus } from '@/lib/path/pathAnalysis';
import type { ColorToken } from '@/lib/theme/palettes';

export const CLEARANCE_TONES: Record<ClearanceStatus, Tone> = {
  clear: 'success',
  marginal: 'warning',
  blocked: 'danger',
  unknown: 'neutral',
};

export function getClearanceColor(status: ClearanceStatus): ColorToken {
  return TONES[CLEARANCE_TONES[status]].color;
}
