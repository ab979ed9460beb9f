import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLinks } from '@/context/links';
import { usePendingRecords, useSyncNow, useSyncState } from '@/context/sync';
import { useCurrentTime } from '@/context/useCurrentTime';
import { formatCount } from '@/lib/format/count';
import { countUnownedLinks } from '@/lib/linkStore/linkOwnership';
import { describeRejections, describeSyncProblem, formatSyncStatus } from '@/lib/sync/syncSummary';

import { AccountMenuButton } from './AccountMenuButton';
import { AccountSummary } from './AccountSummary';
import { useOfferUpload } from './useOfferUpload';
import { useSignOut } from './useSignOut';

export function SignedInCard({ userId, email }: { userId: string; email: string }): ReactElement {
  const { isSyncing, problem, checkpoints } = useSyncState();
  const pendingRecords = usePendingRecords();
  const unownedCount = countUnownedLinks(useLinks());
  const nowMs = useCurrentTime();
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const offerUpload = useOfferUpload();

  const lastSyncAt = checkpoints[userId]?.lastSyncAt;
  const progress = { isSyncing, lastSyncAt, pendingCount: pendingRecords.length };
  const rejectionText = describeRejections(pendingRecords);
  return (
    <Card>
      <AccountSummary
        icon={User}
        tone="info"
        title={email}
        isTitleTruncated
        detail={formatSyncStatus(progress, nowMs)}
      >
        <AccountMenuButton email={email} />
      </AccountSummary>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Sync now"
          className="flex-1"
          onPress={() => void syncNow()}
        />
        <Button
          variant="neutral"
          label="Sign out"
          className="flex-1"
          onPress={() => void signOut()}
        />
      </View>
      {problem && <Notice tone="warning" icon={CloudOff} {...describeSyncProblem(problem)} />}
      {rejectionText && <Notice tone="danger" icon={CloudAlert} {...rejectionText} />}
      {unownedCount > 0 && (
        <Button
          variant="link"
          icon={CloudUpload}
          label={`Upload ${formatCount(unownedCount, 'local link')}`}
          className="-my-2"
          onPress={() => void offerUpload()}
        />
      )}
    </Card>
  );
}
