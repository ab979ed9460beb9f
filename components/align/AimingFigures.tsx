import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useSettings } from '@/context/settings';
import type { Alignment } from '@/lib/align/alignment';
import { formatAlignment, listMagneticWarnings } from '@/lib/align/describeAlignment';

/** Minimum widths keep the columns of both rows in line, and let large text wrap. */
const COLUMN_MIN_WIDTHS = ['31%', '28%', '0%'] as const;
const NARROW_COLUMN_MIN_WIDTHS = ['27%', '30%', '0%'] as const;

interface FigureRowProps {
  variant: TextVariant;
  figures: { label: string; text: string }[];
}

function FigureRow({ variant, figures }: FigureRowProps): ReactElement {
  const minWidths = useIsNarrowScreen() ? NARROW_COLUMN_MIN_WIDTHS : COLUMN_MIN_WIDTHS;
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, text }, index) => (
        <View key={label} style={{ minWidth: minWidths[index] }}>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Figure variant={variant} label={label} text={text} />
        </View>
      ))}
    </View>
  );
}

export function AimingFigures({ alignment }: { alignment: Alignment }): ReactElement {
  const texts = formatAlignment(alignment, useSettings());
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      <FigureRow
        variant={isNarrow ? 'cardTitle' : 'keyFigure'}
        figures={[
          { label: 'True', text: texts.trueAzimuth },
          { label: 'Magnetic', text: texts.magneticAzimuth },
          { label: 'Tilt', text: texts.tilt },
        ]}
      />
      <FigureRow
        variant="body"
        figures={[
          { label: 'Beamwidth', text: texts.beamwidth },
          { label: 'Polarisation', text: texts.polarization },
          { label: 'Antenna height', text: texts.antennaHeight },
        ]}
      />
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
