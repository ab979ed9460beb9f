import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useOpenInCalculator } from '@/components/draft/useOpenInCalculator';
import { useLinkExportMenuItems } from '@/components/files/useExportMenuItems';
import { useConfirm } from '@/components/ui/useConfirm';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { useShowToast } from '@/components/ui/useShowToast';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useLinkStore } from '@/context/links';
import { useServices } from '@/context/services';
import { useShowSheet } from '@/context/sheets';
import { createDraftFromLink } from '@/lib/draft/draft';
import type { Link } from '@/lib/link/schema';
import { createUniquelyNamedLink } from '@/lib/savedLinks/saveDraft';
import type { WriteResult } from '@/lib/storage/writeResult';

import { RenameSheet } from './RenameSheet';

interface LinkActions {
  openLink: () => void;
  showLinkMenu: () => void;
  deleteAfterConfirmation: () => void;
}

export function useLinkActions(link: Link): LinkActions {
  const { haptics } = useServices();
  const store = useLinkStore();
  const openInCalculator = useOpenInCalculator();
  const exportItems = useLinkExportMenuItems(link);
  const confirm = useConfirm();
  const showMenu = useShowMenu();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const showWriteError = useShowWriteError();

  function reportResult<T>(result: WriteResult<T>, describe: (value: T) => string): void {
    haptics.playFeedback(result.ok ? 'success' : 'warning');
    if (result.ok) showToast({ tone: 'success', message: describe(result.value) });
    else showWriteError(result.error);
  }

  function showRenameSheet(): void {
    showSheet((close) => <RenameSheet link={link} onClose={close} />);
  }

  async function duplicateLink(): Promise<void> {
    const result = await createUniquelyNamedLink(store, link);
    reportResult(result, (copy) => `Saved a copy as “${copy.name}”`);
  }

  async function deleteLink(): Promise<void> {
    const scope = link.ownerId === null ? 'this device' : 'this device and from the cloud';
    const isConfirmed = await confirm({
      title: 'Delete this link?',
      message: `“${link.name}” will be deleted from ${scope}. This can’t be undone.`,
      confirmLabel: 'Delete link',
      isDestructive: true,
    });
    if (isConfirmed) reportResult(await store.deleteLink(link.id), () => `Deleted “${link.name}”`);
  }

  function showLinkMenu(): void {
    showMenu({
      title: link.name,
      items: [
        { label: 'Rename', icon: Pencil, onPress: showRenameSheet },
        { label: 'Duplicate', icon: Copy, onPress: () => void duplicateLink() },
        ...exportItems,
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => void deleteLink() },
      ],
    });
  }

  return {
    openLink: () => openInCalculator(createDraftFromLink(link)),
    showLinkMenu,
    deleteAfterConfirmation: () => void deleteLink(),
  };
}
