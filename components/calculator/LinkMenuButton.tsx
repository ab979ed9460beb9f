import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';

import { usePasteHandoff } from '@/components/align/usePasteHandoff';
import { useOpenDraft } from '@/components/draft/useOpenDraft';
import { useDraftExportMenuItems } from '@/components/files/useExportMenuItems';
import { IconButton } from '@/components/ui/IconButton';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { useDraftActions } from '@/context/draft';
import { EMPTY_DRAFT, getDraftTitle } from '@/lib/draft/draft';

export function LinkMenuButton(): ReactElement {
  const { getDraft, swapSites } = useDraftActions();
  const openDraft = useOpenDraft();
  const showMenu = useShowMenu();
  const exportItems = useDraftExportMenuItems();
  const pasteItem = usePasteHandoff();

  function showLinkMenu(): void {
    showMenu({
      title: getDraftTitle(getDraft()),
      items: [
        { label: 'New link', icon: Plus, onPress: () => void openDraft(EMPTY_DRAFT) },
        { label: 'Swap sites', icon: ArrowLeftRight, onPress: swapSites },
        {
          label: 'Compare antennas',
          icon: SatelliteDish,
          onPress: () => router.navigate('/availability'),
        },
        pasteItem,
        ...exportItems,
      ],
    });
  }

  return <IconButton icon={Ellipsis} accessibilityLabel="Link actions" onPress={showLinkMenu} />;
}
