import { useLinkAnalysis } from '@/context/analysis';
import { useDraft, useDraftPath } from '@/context/draft';
import type { MapMarker } from '@/context/mapView';
import { useSettings } from '@/context/settings';
import type { CriticalPoint, PathAnalysis } from '@/lib/clearance/pathAnalysis';
import { formatDistanceAndAzimuth } from '@/lib/format/distanceAndAzimuth';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeMidpoint } from '@/lib/geo/geodesy';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Landmark } from '@/lib/link/schema';
import { getSiteLabel, getSitePosition, type Path, SITE_IDS, type SiteId } from '@/lib/link/sites';
import { chooseLabelPlacements, type LabelPlacement } from '@/lib/map/labelPlacement';
import type { DisplaySettings } from '@/lib/settings/settings';

import { CriticalPointSymbol, LandmarkSymbol, MarkerLabel, SiteSymbol } from './MarkerSymbols';

const SYMBOL_FRAME = { size: { width: 44, height: 44 }, anchor: { x: 0.5, y: 0.5 } };

// Labels are separate markers, because a marker takes touches over its whole rectangle. Their
// frames are taller than their text, so that an anchor on an edge leaves room for a symbol.
const NAME_LABEL_SIZE = { width: 136, height: 68 };
const PATH_LABEL_SIZE = { width: 210, height: 68 };
const LABEL_ANCHORS: Record<LabelPlacement, MapMarker['anchor']> = {
  below: { x: 0.5, y: 0 },
  centered: { x: 0.5, y: 0.5 },
  above: { x: 0.5, y: 1 },
};

interface MarkerHandlers {
  onSiteDragEnd: (siteId: SiteId, position: Coordinates) => void;
  onLandmarkPress: (siteId: SiteId, landmark: Landmark) => void;
  onCriticalPointPress: (criticalPoint: CriticalPoint) => void;
}

function createPathLabel(
  path: Path | null,
  placement: LabelPlacement,
  settings: DisplaySettings,
): MapMarker {
  const text = path ? formatDistanceAndAzimuth(path.siteA, path.siteB, settings) : '';
  return {
    id: 'pathLabel',
    position: path && computeMidpoint(path.siteA, path.siteB),
    accessibilityLabel: `Distance and azimuth: ${text}`,
    size: PATH_LABEL_SIZE,
    anchor: LABEL_ANCHORS[placement],
    content: <MarkerLabel variant="figures" text={text} />,
  };
}

function createSiteLabel(plan: DraftPlan, siteId: SiteId, placement: LabelPlacement): MapMarker {
  const site = plan[`site${siteId}`];
  const text = getSiteLabel(site, siteId);
  return {
    id: `siteLabel${siteId}`,
    position: getSitePosition(site),
    accessibilityLabel: `Site ${siteId}: ${text}`,
    size: NAME_LABEL_SIZE,
    anchor: LABEL_ANCHORS[placement],
    content: <MarkerLabel variant="name" text={text} />,
  };
}

function createLandmarkLabel(plan: DraftPlan, siteId: SiteId): MapMarker {
  const { landmark } = plan[`site${siteId}`];
  const text = landmark?.name ?? '';
  return {
    id: `landmarkLabel${siteId}`,
    position: landmark ?? null,
    accessibilityLabel: `Landmark ${siteId}: ${text}`,
    size: NAME_LABEL_SIZE,
    anchor: LABEL_ANCHORS.below,
    content: <MarkerLabel variant="name" text={text} />,
  };
}

function createCriticalPointMarker(
  pathAnalysis: PathAnalysis | null,
  { onCriticalPointPress }: MarkerHandlers,
): MapMarker {
  const criticalPoint = pathAnalysis?.criticalPoint;
  return {
    id: 'criticalPoint',
    position: criticalPoint?.position ?? null,
    accessibilityLabel: 'Critical point marker',
    ...SYMBOL_FRAME,
    content: pathAnalysis && <CriticalPointSymbol status={pathAnalysis.clearanceStatus} />,
    onPress: criticalPoint ? () => onCriticalPointPress(criticalPoint) : undefined,
  };
}

function createLandmarkMarker(
  plan: DraftPlan,
  siteId: SiteId,
  { onLandmarkPress }: MarkerHandlers,
): MapMarker {
  const { landmark } = plan[`site${siteId}`];
  return {
    id: `landmark${siteId}`,
    position: landmark ?? null,
    accessibilityLabel: `Landmark ${siteId} marker`,
    ...SYMBOL_FRAME,
    content: landmark && <LandmarkSymbol siteId={siteId} />,
    onPress: landmark ? () => onLandmarkPress(siteId, landmark) : undefined,
  };
}

function createSiteMarker(
  plan: DraftPlan,
  siteId: SiteId,
  { onSiteDragEnd }: MarkerHandlers,
): MapMarker {
  return {
    id: `site${siteId}`,
    position: getSitePosition(plan[`site${siteId}`]),
    accessibilityLabel: `Site ${siteId} marker`,
    ...SYMBOL_FRAME,
    content: <SiteSymbol siteId={siteId} />,
    onDragEnd: (position) => onSiteDragEnd(siteId, position),
  };
}

/** Every marker of the open link, topmost last. */
export function useMapMarkers(handlers: MarkerHandlers): MapMarker[] {
  const settings = useSettings();
  const plan = useDraft((draft) => draft.plan);
  const path = useDraftPath();
  const { pathAnalysis } = useLinkAnalysis();
  const placements = chooseLabelPlacements(path, pathAnalysis?.criticalPoint?.position ?? null);
  return [
    ...SITE_IDS.map((siteId) => createLandmarkLabel(plan, siteId)),
    ...SITE_IDS.map((siteId) => createSiteLabel(plan, siteId, placements[`site${siteId}`])),
    createPathLabel(path, placements.path, settings),
    createCriticalPointMarker(pathAnalysis, handlers),
    ...SITE_IDS.map((siteId) => createLandmarkMarker(plan, siteId, handlers)),
    ...SITE_IDS.map((siteId) => createSiteMarker(plan, siteId, handlers)),
  ];
}
