import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '@/components/ui/useConfirm';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { useShowToast } from '@/components/ui/useShowToast';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { useShowSheet } from '@/context/sheets';
import { isUsableLandmark, MIN_LANDMARK_DISTANCE_M } from '@/lib/align/landmark';
import { formatHeight } from '@/lib/format/figures';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { Landmark } from '@/lib/link/schema';
import { getSitePosition, type SiteId } from '@/lib/link/sites';

import { LandmarkSheet } from './LandmarkSheet';
import { useSetLandmark } from './useSetLandmark';

interface LandmarkActions {
  /** Asks for a name first. */
  addLandmark: (siteId: SiteId, position: Coordinates, onSaved?: () => void) => void;
  showLandmarkMenu: (siteId: SiteId, landmark: Landmark) => void;
}

export function useLandmarkActions(): LandmarkActions {
  const { getDraft } = useDraftActions();
  const settings = useSettings();
  const setLandmark = useSetLandmark();
  const confirm = useConfirm();
  const showMenu = useShowMenu();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const showWriteError = useShowWriteError();

  function showNameSheet(siteId: SiteId, landmark: Landmark, onSaved?: () => void): void {
    showSheet((close) => (
      <LandmarkSheet siteId={siteId} landmark={landmark} onSaved={onSaved} onClose={close} />
    ));
  }

  function addLandmark(siteId: SiteId, position: Coordinates, onSaved?: () => void): void {
    const sitePosition = getSitePosition(getDraft().plan[`site${siteId}`]);
    if (sitePosition && isUsableLandmark(sitePosition, position)) {
      showNameSheet(siteId, { ...position, name: '' }, onSaved);
      return;
    }
    const minDistance = formatHeight(MIN_LANDMARK_DISTANCE_M, settings, 0);
    showToast({
      tone: 'danger',
      message: `Too close to aim by. Pick a landmark at least ${minDistance} from Site ${siteId}.`,
    });
  }

  async function removeLandmark(siteId: SiteId, { name }: Landmark): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this landmark?',
      message: `“${name}” will no longer be a reference for aiming at Site ${siteId}.`,
      confirmLabel: 'Remove landmark',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await setLandmark(siteId, undefined);
    if (!result.ok) showWriteError(result.error);
  }

  function showLandmarkMenu(siteId: SiteId, landmark: Landmark): void {
    showMenu({
      title: landmark.name,
      items: [
        { label: 'Rename', icon: Pencil, onPress: () => showNameSheet(siteId, landmark) },
        {
          label: 'Remove',
          icon: Trash,
          isDestructive: true,
          onPress: () => void removeLandmark(siteId, landmark),
        },
      ],
    });
  }

  return { addLandmark, showLandmarkMenu };
}
