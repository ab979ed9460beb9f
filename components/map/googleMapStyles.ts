import type { MapStyleElement } from 'react-native-maps';

import { type ColorScheme, PALETTES } from '@/lib/theme/palettes';

const { background, surface, input, raised, muted, primarySubtle } = PALETTES.dark;

/**
 * Styles of the road map. Android reads `userInterfaceStyle` only when the map is created, whereas
 * a style applies at any time. It ignores an absent style, so the light one is an empty list.
 */
export const ROAD_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: [],
  dark: [
    { elementType: 'geometry', stylers: [{ color: surface }] },
    { elementType: 'labels.text.fill', stylers: [{ color: muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: background }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: muted }] },
    { featureType: 'landscape', elementType: 'geometry.stroke', stylers: [{ color: raised }] },
    { featureType: 'poi', elementType: 'geometry', stylers: [{ color: input }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: raised }] },
    { featureType: 'transit', elementType: 'geometry', stylers: [{ color: raised }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: primarySubtle }] },
  ],
};
