import { formatAzimuth, formatDistance, formatFigure } from '@/lib/format/figures';
import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import type { DisplaySettings } from '@/lib/settings/settings';

export function listKeyFigures(
  { results, budget }: LinkAnalysis,
  settings: DisplaySettings,
): { label: string; text: string }[] {
  return [
    { label: 'Distance', text: formatDistance(results.distanceKm, settings) },
    { label: 'Azimuth A→B', text: formatAzimuth(results.siteA.azimuthDeg) },
    { label: 'Expected on site', text: formatFigure(budget.expectedRxDbm, 'dBm') },
  ];
}
