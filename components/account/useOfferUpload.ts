import { useConfirm } from '@/components/ui/useConfirm';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useLinkStore } from '@/context/links';
import { formatCount } from '@/lib/format/count';
import { countUnownedLinks } from '@/lib/linkStore/linkOwnership';

/** Returns a function that asks whether to upload the unowned links, if there are any. */
export function useOfferUpload(): () => Promise<void> {
  const linkStore = useLinkStore();
  const confirm = useConfirm();
  const showWriteError = useShowWriteError();

  return async () => {
    const unownedCount = countUnownedLinks(linkStore.getLinks());
    if (unownedCount === 0) return;
    const isConfirmed = await confirm({
      title: `Upload ${formatCount(unownedCount, 'local link')}?`,
      message:
        'Local links are on this device only. One that you keep local is uploaded only when you next save it.',
      confirmLabel: 'Upload to my account',
      cancelLabel: 'Keep local',
    });
    if (!isConfirmed) return;
    const result = await linkStore.claimUnownedLinks();
    if (!result.ok) showWriteError(result.error);
  };
}
