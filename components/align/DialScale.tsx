import range from 'lodash/range';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';
import {
  buildTurnArcPath,
  DIAL_SIZE,
  HEADING_LINE_PATH,
  LABEL_RADIUS,
  MAJOR_TICKS_PATH,
  MINOR_TICKS_PATH,
  projectDialPoint,
} from '@/lib/align/dialGeometry';
import type { Guidance } from '@/lib/align/guidance';
import type { ColorToken } from '@/lib/theme/palettes';

const CENTER = DIAL_SIZE / 2;
const ON_BEARING_DISC_RADIUS = 84;
const LABEL_AZIMUTHS_DEG = range(0, 360, 30);
const CARDINAL_LABELS: Partial<Record<number, string>> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };
const CARDINAL_FONT = { fontFamily: 'Inter_700Bold', fontSize: 17 };
const NUMBER_FONT = { fontFamily: 'Inter_500Medium', fontSize: 12 };
/** Half the cap height of Inter, in em. */
const BASELINE_OFFSET_EM = 0.36;

function ScaleLabel(props: { azimuthDeg: number; headingDeg: number }): ReactElement {
  const { azimuthDeg, headingDeg } = props;
  const colors = useThemeColors();
  const { x, y } = projectDialPoint(azimuthDeg - headingDeg, LABEL_RADIUS);
  const cardinalLabel = CARDINAL_LABELS[azimuthDeg];
  const font = cardinalLabel ? CARDINAL_FONT : NUMBER_FONT;
  const cardinalColor = azimuthDeg === 0 ? colors.danger : colors.foreground;
  return (
    <SvgText
      x={x}
      y={y + font.fontSize * BASELINE_OFFSET_EM}
      textAnchor="middle"
      fill={cardinalLabel ? cardinalColor : colors.muted}
      {...font}
    >
      {cardinalLabel ?? azimuthDeg}
    </SvgText>
  );
}

interface DialScaleProps {
  guidance: Guidance | null;
  arcColor: ColorToken;
}

/** The scale of true azimuths, rotated to the phone's heading, or north up without one. */
export function DialScale({ guidance, arcColor }: DialScaleProps): ReactElement {
  const colors = useThemeColors();
  const headingDeg = guidance?.trueHeadingDeg ?? 0;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}>
      {guidance?.isOnBearing && (
        <Circle cx={CENTER} cy={CENTER} r={ON_BEARING_DISC_RADIUS} fill={colors.success} />
      )}
      <G transform={`rotate(${(-headingDeg).toFixed(2)} ${CENTER} ${CENTER})`}>
        <Path d={MINOR_TICKS_PATH} stroke={colors.terrain} strokeWidth={1.2} />
        <Path
          d={MAJOR_TICKS_PATH}
          stroke={colors.foreground}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </G>
      {LABEL_AZIMUTHS_DEG.map((azimuthDeg) => (
        <ScaleLabel key={azimuthDeg} azimuthDeg={azimuthDeg} headingDeg={headingDeg} />
      ))}
      {guidance && (
        <G fill="none">
          <Path d={buildTurnArcPath(guidance.turnDeg)} stroke={colors[arcColor]} strokeWidth={10} />
          <Path
            d={HEADING_LINE_PATH}
            stroke={colors.foreground}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </G>
      )}
    </Svg>
  );
}
