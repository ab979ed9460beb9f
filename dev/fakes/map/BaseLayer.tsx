import type { ReactElement } from 'react';
import { Defs, Image, Path, Pattern, Rect } from 'react-native-svg';

import type { MapLayer } from '@/context/mapView';
import { useThemeColors } from '@/context/theme';
import { computeCorners, type MapRegion } from '@/lib/map/region';

import type { Projection } from './projection';
import reliefImage from './relief.jpg';

/** The bounds of the sample terrain, from which dev/server/render_relief.py renders the image. */
const RELIEF_REGION: MapRegion = {
  center: { lat: 36.302917, lng: -84.245833 },
  latSpanDeg: 0.286667,
  lngSpanDeg: 0.335833,
};

const LAND_COLOR = '#3F5A38';
const GRID_SPACING_PT = 48;

interface BaseLayerProps {
  layer: MapLayer;
  projection: Projection;
}

/** A grid, covered by the relief image where the sample terrain lies. */
export function BaseLayer({ layer, projection }: BaseLayerProps): ReactElement {
  const colors = useThemeColors();
  const isSatellite = layer === 'satellite';
  const [southWest, northEast] = computeCorners(RELIEF_REGION).map(projection.toPoint);
  return (
    <>
      <Defs>
        <Pattern
          id="grid"
          width={GRID_SPACING_PT}
          height={GRID_SPACING_PT}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d={`M${GRID_SPACING_PT} 0H0V${GRID_SPACING_PT}`}
            fill="none"
            stroke={colors.terrain}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={isSatellite ? LAND_COLOR : colors.background} />
      <Rect width="100%" height="100%" fill="url(#grid)" opacity={0.5} />
      <Image
        href={reliefImage}
        x={southWest.x}
        y={northEast.y}
        width={Math.max(northEast.x - southWest.x, 0)}
        height={southWest.y - northEast.y}
        preserveAspectRatio="none"
        opacity={isSatellite ? 1 : 0.22}
      />
    </>
  );
}
