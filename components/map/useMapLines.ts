import { useDraft, useDraftPath } from '@/context/draft';
import type { MapLayer, MapLine } from '@/context/mapView';
import { useThemeColors } from '@/context/theme';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getSitePosition, SITE_IDS, type SiteId } from '@/lib/link/sites';
import { type Palette, PALETTES } from '@/lib/theme/palettes';

function createLandmarkLine(plan: DraftPlan, siteId: SiteId, colors: Palette): MapLine {
  const site = plan[`site${siteId}`];
  const position = getSitePosition(site);
  return {
    id: `landmarkLine${siteId}`,
    endpoints: position && site.landmark ? [position, site.landmark] : null,
    color: colors[`site${siteId}`],
    width: 2,
  };
}

/** The path with its outline, and a line from each site to its landmark. Topmost last. */
export function useMapLines(layer: MapLayer): MapLine[] {
  const themeColors = useThemeColors();
  const plan = useDraft((draft) => draft.plan);
  const path = useDraftPath();
  // Satellite imagery is dark in either theme.
  const colors = layer === 'satellite' ? PALETTES.dark : themeColors;
  const endpoints: MapLine['endpoints'] = path && [path.siteA, path.siteB];
  return [
    ...SITE_IDS.map((siteId) => createLandmarkLine(plan, siteId, colors)),
    { id: 'pathOutline', endpoints, color: colors.surface, width: 5.5 },
    { id: 'path', endpoints, color: colors.foreground, width: 3 },
  ];
}
