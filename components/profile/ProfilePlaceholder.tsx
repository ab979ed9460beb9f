import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { type ProfileStatus, useProfileRequest } from '@/context/draftTerrain';
import { useSettings } from '@/context/settings';
import type { ApiProblem } from '@/lib/api/problem';
import { formatDistance } from '@/lib/format/figures';
import { MAX_PROFILE_LENGTH_KM } from '@/lib/link/limits';
import type { DisplaySettings } from '@/lib/settings/settings';
import { describeTerrainProblem } from '@/lib/terrain/describeTerrainProblem';

interface PlaceholderContent {
  symbol: ReactElement;
  title: string;
  message?: string;
}

function getContent(
  status: ProfileStatus,
  problem: ApiProblem | null,
  settings: DisplaySettings,
): PlaceholderContent {
  switch (status) {
    case 'downloading':
      return {
        symbol: <Spinner />,
        title: 'Downloading terrain…',
        message: 'It fills in by itself. You can keep working.',
      };
    case 'unavailable':
      return {
        symbol: <Icon icon={CloudOff} color="muted" />,
        title: 'Terrain unavailable',
        message: `The path is not checked. ${describeTerrainProblem(problem)}`,
      };
    case 'tooLong':
      return {
        symbol: <Icon icon={Ruler} color="muted" />,
        title: 'Too long for a profile',
        message: `The limit is ${formatDistance(MAX_PROFILE_LENGTH_KM, settings, 0)}. Check the coordinates and their signs.`,
      };
    default:
      return { symbol: <Spinner />, title: 'Loading terrain…' };
  }
}

/** Takes the place of a chart of the same `height` while the open link has no profile. */
export function ProfilePlaceholder({ height }: { height: number }): ReactElement {
  const { status, problem, retry } = useProfileRequest();
  const { symbol, title, message } = getContent(status, problem, useSettings());
  return (
    <View
      aria-live="polite"
      className="items-center justify-center gap-1 px-4"
      style={{ minHeight: height }}
    >
      <View className="flex-row items-center gap-2">
        {symbol}
        <Text weight="semibold" className="shrink">
          {title}
        </Text>
      </View>
      {message !== undefined && (
        <Text variant="label" color="muted" className="text-center">
          {message}
        </Text>
      )}
      {status === 'unavailable' && <Button variant="link" label="Try again" onPress={retry} />}
    </View>
  );
}
