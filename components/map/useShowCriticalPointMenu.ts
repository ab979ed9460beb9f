import { router } from 'expo-router';
import Mountain from 'lucide-react-native/icons/mountain';
import Share from 'lucide-react-native/icons/share';

import { useShareText } from '@/components/ui/useShareText';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { useLinkAnalysis } from '@/context/analysis';
import { useSettings } from '@/context/settings';
import { describeClearance } from '@/lib/clearance/describeClearance';
import type { CriticalPoint } from '@/lib/clearance/pathAnalysis';
import { formatPosition, formatSharedPosition } from '@/lib/format/coordinates';

const TITLE = 'Critical point';

export function useShowCriticalPointMenu(): (criticalPoint: CriticalPoint) => void {
  const { pathAnalysis } = useLinkAnalysis();
  const settings = useSettings();
  const shareText = useShareText();
  const showMenu = useShowMenu();

  return ({ position }) =>
    showMenu({
      title: TITLE,
      items: [
        {
          label: 'Share coordinates',
          icon: Share,
          detail: formatPosition(position, settings),
          onPress: () => shareText(formatSharedPosition(TITLE, position)),
        },
        {
          label: 'Open path profile',
          icon: Mountain,
          detail: pathAnalysis ? describeClearance(pathAnalysis, settings) : undefined,
          onPress: () => router.navigate('/profile'),
        },
      ],
    });
}
