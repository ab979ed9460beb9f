import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/components/ui/theme';
import type { TargetStatus } from '@/lib/availability/annualAvailability';

export const TARGET_BADGES: Record<TargetStatus, { tone: Tone; icon: LucideIcon }> = {
  met: { tone: 'success', icon: CircleCheck },
  metIfClear: { tone: 'warning', icon: TriangleAlert },
  missed: { tone: 'warning', icon: TriangleAlert },
  unconfirmed: { tone: 'warning', icon: TriangleAlert },
};
