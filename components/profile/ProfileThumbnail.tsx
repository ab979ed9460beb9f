import Mountain from 'lucide-react-native/icons/mountain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useThemeColors } from '@/context/theme';
import { type Thumbnail, THUMBNAIL_SIZE } from '@/lib/chart/thumbnail';

import { getClearanceColor } from './clearanceTones';

/** Decorative: the row beside it gives the status in words. Null shows a placeholder. */
export const ProfileThumbnail = memo(function ProfileThumbnail({
  thumbnail,
}: {
  thumbnail: Thumbnail | null;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-[10px] bg-input"
      style={THUMBNAIL_SIZE}
    >
      {thumbnail ? (
        <Svg {...THUMBNAIL_SIZE}>
          <Path d={thumbnail.terrainAreaPath} fill={colors.terrain} fillOpacity={0.5} />
          <Path
            d={thumbnail.lineOfSightPath}
            stroke={colors[getClearanceColor(thumbnail.clearanceStatus)]}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <Icon icon={Mountain} color="terrain" size={18} />
      )}
    </View>
  );
});
