import Flag from 'lucide-react-native/icons/flag';
import Mountain from 'lucide-react-native/icons/mountain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { getClearanceColor } from '@/components/profile/clearanceTones';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/context/theme';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';
import type { SiteId } from '@/lib/link/sites';
import type { ColorToken } from '@/lib/theme/palettes';

// A marker is a bitmap of fixed size, which would clip scaled text and shadows.

interface DiscProps extends PropsWithChildren {
  diameter: number;
  fillColor: ColorToken;
  borderColor: ColorToken;
}

function Disc({ diameter, fillColor, borderColor, children }: DiscProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-1 items-center justify-center">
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

export function SiteSymbol({ siteId }: { siteId: SiteId }): ReactElement {
  return (
    <Disc diameter={34} fillColor={`site${siteId}`} borderColor="thumb">
      <Text weight="bold" color="onAccent" allowFontScaling={false}>
        {siteId}
      </Text>
    </Disc>
  );
}

export function LandmarkSymbol({ siteId }: { siteId: SiteId }): ReactElement {
  return (
    <Disc diameter={30} fillColor="surface" borderColor={`site${siteId}`}>
      <Icon icon={Flag} color={`site${siteId}`} size={15} />
    </Disc>
  );
}

export function CriticalPointSymbol({ status }: { status: ClearanceStatus }): ReactElement {
  return (
    <Disc diameter={26} fillColor={getClearanceColor(status)} borderColor="thumb">
      <Icon icon={Mountain} color="onAccent" size={13} />
    </Disc>
  );
}

const LABEL_VARIANTS = {
  name: { containerClass: 'h-[26px] px-2', textVariant: 'unit' },
  figures: { containerClass: 'h-8 px-2.5', textVariant: 'detail' },
} as const;

interface MarkerLabelProps {
  variant: keyof typeof LABEL_VARIANTS;
  text: string;
}

export function MarkerLabel({ variant, text }: MarkerLabelProps): ReactElement {
  const { containerClass, textVariant } = LABEL_VARIANTS[variant];
  return (
    <View className="flex-1 items-center justify-center">
      <View
        className={`max-w-full justify-center rounded-full border border-border bg-surface ${containerClass}`}
      >
        <Text variant={textVariant} weight="semibold" numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}
