import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useSettings } from '@/context/settings';
import type { Alignment } from '@/lib/align/alignment';
import { formatAlignment, listMagneticWarnings } from '@/lib/align/describeAlignment';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';

function LabeledFigure(props: {
  label: string;
  text: string;
  variant?: TextVariant;
}): ReactElement {
  return (
    <View>
      <Text variant="label" color="muted">
        {props.label}
      </Text>
      <Figure weight="bold" {...props} />
    </View>
  );
}

/** Three columns, each a key figure above a secondary one. They wrap rather than clip. */
export function AimingFigures({ alignment }: { alignment: Alignment }): ReactElement {
  const texts = formatAlignment(alignment, useSettings());
  const keyVariant = useIsNarrowScreen() ? 'cardTitle' : 'keyFigure';
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-2.5">
        <View className="gap-2.5">
          <LabeledFigure variant={keyVariant} label="True" text={texts.trueAzimuth} />
          <LabeledFigure label="Beamwidth" text={texts.beamwidth} />
        </View>
        <View className="gap-2.5">
          <LabeledFigure variant={keyVariant} label="Magnetic" text={texts.magneticAzimuth} />
          <LabeledFigure label="Polarisation" text={texts.polarization} />
        </View>
        <View className="gap-2.5">
          <LabeledFigure variant={keyVariant} label="Tilt" text={texts.tilt} />
          <LabeledFigure label="Height" text={texts.antennaHeight} />
        </View>
      </View>
      {alignment.tiltDeg === null && (
        <InlineMessage
          tone="warning"
          icon={TriangleAlert}
          message="For the tilt, enter both ground elevations and antenna heights in the Calculator."
        />
      )}
      {listMagneticWarnings(alignment.magneticField).map((warning) => (
        <InlineMessage key={warning} tone="warning" icon={TriangleAlert} message={warning} />
      ))}
    </>
  );
}
