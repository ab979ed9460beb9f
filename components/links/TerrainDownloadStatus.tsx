import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDownloadProgress, useTerrainLoader } from '@/context/linkTerrain';
import { formatCount } from '@/lib/format/count';
import type { DownloadProgress, StopReason } from '@/lib/terrainLoader/downloadQueue';

/** Each `title` is followed by the number of links. */
const STOP_NOTICES: Record<StopReason, NoticeProps> = {
  writeFailed: {
    tone: 'danger',
    icon: TriangleAlert,
    title: 'Terrain could not be stored for',
    message: 'Free up some storage, or the profile will be missing offline.',
  },
  offline: {
    tone: 'warning',
    icon: CloudOff,
    title: 'Terrain is still to load for',
    message: 'There is no connection to the server.',
  },
  unavailable: {
    tone: 'warning',
    icon: TriangleAlert,
    title: 'Terrain is unavailable for',
    message: 'The server could not supply it just now.',
  },
  canceled: {
    tone: 'info',
    icon: CirclePause,
    title: 'Terrain loading stopped for',
    message: 'A link needs it for its verdict and for offline use.',
  },
};

function DownloadProgressCard({
  activeCount,
  finishedCount,
  isRateLimited,
}: DownloadProgress): ReactElement {
  const { cancelDownloads } = useTerrainLoader();
  const totalCount = finishedCount + activeCount;
  return (
    <Card variant="rows" className="mb-3">
      <View className="flex-row items-center gap-2">
        <Text variant="detail" weight="semibold" className="flex-1">
          Loading terrain{' '}
          <Text isTabular variant="detail" color="muted">
            {`${finishedCount}\u00A0of\u00A0${totalCount}`}
          </Text>
        </Text>
        <Button
          variant="link"
          label="Cancel"
          accessibilityLabel="Cancel loading terrain"
          onPress={cancelDownloads}
        />
      </View>
      <View className="gap-2 pb-3">
        <ProgressBar accessibilityLabel="Loading terrain" fraction={finishedCount / totalCount} />
        {isRateLimited && (
          <Text variant="label" color="muted">
            The server asked for a pause. Loading continues by itself.
          </Text>
        )}
      </View>
    </Card>
  );
}

/** The progress of a batch of terrain downloads, or why some have stopped. */
export function TerrainDownloadStatus(): ReactNode {
  const { resumeAllDownloads } = useTerrainLoader();
  const progress = useDownloadProgress();
  const { activeCount, finishedCount, isRateLimited, stoppedCount, stopReason } = progress;

  const isBatch = activeCount + finishedCount > 1;
  if (activeCount > 0 && (isBatch || isRateLimited)) return <DownloadProgressCard {...progress} />;
  if (stopReason === null) return null;

  const notice = STOP_NOTICES[stopReason];
  return (
    <View className="mb-3">
      <Notice
        {...notice}
        title={`${notice.title} ${formatCount(stoppedCount, 'link')}`}
        action={{
          label: stopReason === 'canceled' ? 'Resume' : 'Try again',
          onPress: resumeAllDownloads,
        }}
      />
    </View>
  );
}
