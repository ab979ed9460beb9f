import { useLinkAnalysis } from '@/context/analysis';
import { useDraft, useDraftPath } from '@/context/draft';
import type { MapMarker } from '@/context/mapView';
import { useSettings } from '@/context/settings';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeMidpoint } from '@/lib/geo/geodesy';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Landmark } from '@/lib/link/schema';
import { getSiteLabel, getSitePosition, type Path, SITE_IDS, type SiteId } from '@/lib/link/sites';
import { formatDistanceAndAzimuth } from '@/lib/map/formatDistanceAndAzimuth';
import { chooseLabelPlacement, type LabelPlacement } from '@/lib/map/labelPlacement';
import type { CriticalPoint, PathAnalysis } from '@/lib/path/pathAnalysis';
import type { DisplaySettings } from '@/lib/settings/settings';

import {
  CriticalPointSymbol,
  DISC_ROW_HEIGHT_PT,
  LandmarkSymbol,
  PathLabel,
  SiteSymbol,
} from './MarkerSymbols';

const NAMED_MARKER_SIZE = { width: 132, height: 72 };
const NAMED_MARKER_ANCHOR = { x: 0.5, y: DISC_ROW_HEIGHT_PT / 2 / NAMED_MARKER_SIZE.height };

/** Taller than the label, so that an anchor on its edge leaves room for the critical point. */
const PATH_LABEL_SIZE = { width: 210, height: 68 };
const PATH_LABEL_ANCHOR_Y: Record<LabelPlacement, number> = { below: 0, centered: 0.5, above: 1 };

interface MarkerHandlers {
  onSiteDragEnd: (siteId: SiteId, position: Coordinates) => void;
  onLandmarkPress: (siteId: SiteId, landmark: Landmark) => void;
  onCriticalPointPress: (criticalPoint: CriticalPoint) => void;
}

function createPathLabel(
  path: Path | null,
  pathAnalysis: PathAnalysis | null,
  settings: DisplaySettings,
): MapMarker {
  const text = path ? formatDistanceAndAzimuth(path.siteA, path.siteB, settings) : '';
  const criticalPosition = pathAnalysis?.criticalPoint?.position;
  const placement =
    path && criticalPosition ? chooseLabelPlacement(path, criticalPosition) : 'centered';
  return {
    id: 'pathLabel',
    position: path && computeMidpoint(path.siteA, path.siteB),
    accessibilityLabel: `Distance and azimuth: ${text}`,
    size: PATH_LABEL_SIZE,
    anchor: { x: 0.5, y: PATH_LABEL_ANCHOR_Y[placement] },
    content: <PathLabel text={text} />,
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
    size: { width: DISC_ROW_HEIGHT_PT, height: DISC_ROW_HEIGHT_PT },
    anchor: { x: 0.5, y: 0.5 },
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
    size: NAMED_MARKER_SIZE,
    anchor: NAMED_MARKER_ANCHOR,
    content: landmark && <LandmarkSymbol siteId={siteId} name={landmark.name} />,
    onPress: landmark ? () => onLandmarkPress(siteId, landmark) : undefined,
  };
}

function createSiteMarker(
  plan: DraftPlan,
  siteId: SiteId,
  { onSiteDragEnd }: MarkerHandlers,
): MapMarker {
  const site = plan[`site${siteId}`];
  return {
    id: `site${siteId}`,
    position: getSitePosition(site),
    accessibilityLabel: `Site ${siteId} marker`,
    size: NAMED_MARKER_SIZE,
    anchor: NAMED_MARKER_ANCHOR,
    content: <SiteSymbol siteId={siteId} name={getSiteLabel(site, siteId)} />,
    onDragEnd: (position) => onSiteDragEnd(siteId, position),
  };
}

/** Every marker of the open link, topmost last. */
export function useMapMarkers(handlers: MarkerHandlers): MapMarker[] {
  const settings = useSettings();
  const plan = useDraft((draft) => draft.plan);
  const path = useDraftPath();
  const { pathAnalysis } = useLinkAnalysis();
  return [
    createPathLabel(path, pathAnalysis, settings),
    createCriticalPointMarker(pathAnalysis, handlers),
    ...SITE_IDS.map((siteId) => createLandmarkMarker(plan, siteId, handlers)),
    ...SITE_IDS.map((siteId) => createSiteMarker(plan, siteId, handlers)),
  ];
}
