import Flag from 'lucide-react-native/icons/flag';
import Mountain from 'lucide-react-native/icons/mountain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { getClearanceColor } from '@/components/profile/clearanceTones';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/context/theme';
import type { SiteId } from '@/lib/link/sites';
import type { ClearanceStatus } from '@/lib/path/pathAnalysis';
import type { ColorToken } from '@/lib/theme/palettes';

// Markers have fixed sizes, so their text does not scale. They have no shadows, which a bitmap clips.

/** The height of the row in which a disc is centered: one touch target. */
export const DISC_ROW_HEIGHT_PT = 44;

interface DiscProps extends PropsWithChildren {
  diameter: number;
  fillColor: ColorToken;
  borderColor: ColorToken;
}

function Disc({ diameter, fillColor, borderColor, children }: DiscProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="items-center justify-center" style={{ height: DISC_ROW_HEIGHT_PT }}>
      <View
        className="items-center justify-center rounded-full border-[2.5px]"
        style={{
          width: diameter,
          height: diameter,
          backgroundColor: colors[fillColor],
          borderColor: colors[borderColor],
        }}
      >
        {children}
      </View>
    </View>
  );
}

function NameLabel({ name }: { name: string }): ReactElement {
  return (
    <View className="h-[26px] max-w-full justify-center self-center rounded-full border border-border bg-surface px-2">
      <Text variant="unit" weight="semibold" numberOfLines={1} allowFontScaling={false}>
        {name}
      </Text>
    </View>
  );
}

interface NamedSymbolProps {
  siteId: SiteId;
  name: string;
}

export function SiteSymbol({ siteId, name }: NamedSymbolProps): ReactElement {
  return (
    <>
      <Disc diameter={34} fillColor={`site${siteId}`} borderColor="thumb">
        <Text weight="bold" color="onAccent" allowFontScaling={false}>
          {siteId}
        </Text>
      </Disc>
      <NameLabel name={name} />
    </>
  );
}

export function LandmarkSymbol({ siteId, name }: NamedSymbolProps): ReactElement {
  return (
    <>
      <Disc diameter={30} fillColor="surface" borderColor={`site${siteId}`}>
        <Icon icon={Flag} color={`site${siteId}`} size={15} />
      </Disc>
      <NameLabel name={name} />
    </>
  );
}

export function CriticalPointSymbol({ status }: { status: ClearanceStatus }): ReactElement {
  return (
    <Disc diameter={26} fillColor={getClearanceColor(status)} borderColor="thumb">
      <Icon icon={Mountain} color="onAccent" size={13} />
    </Disc>
  );
}

export function PathLabel({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="h-8 justify-center rounded-full border border-border bg-surface px-3">
        <Text
          isTabular
          variant="detail"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}
