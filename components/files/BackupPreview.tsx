import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row, RowList } from '@/components/ui/Row';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useLinkStore } from '@/context/links';
import { useRadioStore } from '@/context/radios';
import type { Backup } from '@/lib/files/backup';
import { formatCount } from '@/lib/format/count';
import { formatDateTime } from '@/lib/format/dateTime';
import type { RestoreSummary } from '@/lib/linkStore/linkRestore';

import { ImportFooter } from './ImportFooter';
import { useConfirmImport } from './useConfirmImport';

function describeRestore(
  { restoredCount, conflictCount }: RestoreSummary,
  radioCount: number,
): string {
  const linkCount = restoredCount + conflictCount;
  if (linkCount + radioCount === 0) return 'Everything in the backup is already on this device';
  const conflicts = conflictCount > 0 ? ` (${conflictCount} marked “conflict”)` : '';
  const radios = radioCount > 0 ? ` and ${formatCount(radioCount, 'radio')}` : '';
  return `Restored ${formatCount(linkCount, 'link')}${conflicts}${radios}`;
}

export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const linkStore = useLinkStore();
  const radioStore = useRadioStore();
  const confirmation = useConfirmImport(async () => {
    const links = await linkStore.restoreLinks(backup.links);
    if (!links.ok) return links;
    const radios = await radioStore.restoreRadios(backup.radios);
    return radios.ok ? { ok: true, value: describeRestore(links.value, radios.value) } : radios;
  });
  return (
    <>
      <ScreenScrollView>
        <Card variant="rows">
          <RowList>
            <Row label="Backed up" value={formatDateTime(backup.createdAt)} />
            <Row label="Links" value={String(backup.links.length)} />
            <Row label="Radios" value={String(backup.radios.length)} />
          </RowList>
        </Card>
        <Notice
          tone="info"
          icon={ShieldCheck}
          title="Nothing is overwritten"
          message="Missing links and radios are added. Where a link has changed, you keep both versions: the one from the backup is marked “conflict”."
        />
      </ScreenScrollView>
      <ImportFooter label="Restore backup" {...confirmation} />
    </>
  );
}
