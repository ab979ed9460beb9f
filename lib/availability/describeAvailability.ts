import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import { NEAR_FIELD_CLAUSE } from '@/lib/link/levelCaveats';
import {
  listExtrapolatedVariables,
  type MultipathVariable,
} from '@/lib/propagation/multipathRanges';
import {
  MAX_RAIN_DISTANCE_KM,
  MAX_RAIN_EXCEEDANCE_PCT,
  MIN_RAIN_EXCEEDANCE_PCT,
} from '@/lib/propagation/rain';

import type { AvailabilityAnalysis, AvailabilityStatus } from './analyzeAvailability';
import type { AnnualAvailability, FadingParameters } from './annualAvailability';
import { formatAvailability } from './formatAvailability';

export const AVAILABILITY_METHODS_TEXT =
  'Rain and multipath by ITU-R P.530-17 and P.838-3, gases by P.676-13. Wet snow, selective fading, interference and equipment failure are not included.';

export const TYPED_THRESHOLD_NOTE = 'The fade margin uses the typed threshold, not the radio’s.';

const STATUS_LABELS: Record<Exclude<AvailabilityStatus, 'ready' | 'incomplete'>, string> = {
  blocked: 'Path blocked',
  noMargin: 'No margin',
  noThreshold: 'Needs a threshold',
  noClimate: 'Needs climate',
  noElevation: 'Needs elevations',
};

const VARIABLE_LABELS: Record<MultipathVariable, string> = {
  distance: 'length',
  frequency: 'frequency',
  inclination: 'slope',
  lowerAntennaElevation: 'altitude',
  refractivityGradient: 'refractivity gradient',
  terrainRoughness: 'terrain roughness',
};

/** The availability or, in a few words, why there is none. */
export function describeAvailability({ status, annual }: AvailabilityAnalysis): string {
  if (status === 'ready' || status === 'incomplete') return formatAvailability(annual);
  return STATUS_LABELS[status];
}

function listBudgetNotes({ results, budget }: LinkAnalysis): string[] {
  const notes: string[] = [];
  if (!budget.isTerrainChecked) {
    notes.push('Terrain not checked: these figures hold only if the path is clear.');
  }
  if (results.isNearField) {
    notes.push(`${NEAR_FIELD_CLAUSE}, so the margin is uncertain.`);
  }
  return notes;
}

function listRadioNotes({ budget: { modes, thresholdMode } }: LinkAnalysis): string[] {
  if (modes.length === 0) return [];
  const notes: string[] = [];
  if (!thresholdMode) notes.push(TYPED_THRESHOLD_NOTE);
  if (thresholdMode?.isPowerCapped ?? modes.every((mode) => mode.isPowerCapped)) {
    notes.push('The radio cannot reach the transmit power, so the margin uses its maximum.');
  }
  return notes;
}

function listBoundNotes({ rainOutage, multipathOutage }: AnnualAvailability): string[] {
  const notes: string[] = [];
  if (rainOutage.bound === 'atMost') {
    notes.push(
      `Rain outage is below ${MIN_RAIN_EXCEEDANCE_PCT}% of the year, the least that the method can predict. The true availability may be higher.`,
    );
  }
  if (rainOutage.bound === 'atLeast') {
    notes.push(
      `Rain outage is above ${MAX_RAIN_EXCEEDANCE_PCT}% of the year, the most that the method can predict. The true availability may be much lower.`,
    );
  }
  if (multipathOutage.bound === 'atLeast') {
    notes.push(
      'Multipath on this path is too severe for the method at this margin. The true availability may be much lower.',
    );
  }
  return notes;
}

function listExtrapolationNotes({ rain, multipath }: FadingParameters): string[] {
  const notes: string[] = [];
  if (rain.distanceKm > MAX_RAIN_DISTANCE_KM) {
    notes.push(`Rain is extrapolated: the method covers paths up to ${MAX_RAIN_DISTANCE_KM} km.`);
  }
  const variables = multipath ? listExtrapolatedVariables(multipath) : [];
  if (variables.length > 0) {
    const labels = variables.map((variable) => VARIABLE_LABELS[variable]).join(', ');
    notes.push(`Multipath is extrapolated: this path is outside the method’s range (${labels}).`);
  }
  return notes;
}

/** The caveats that must accompany the availability figure wherever it is reported. */
export function listAvailabilityNotes(analysis: LinkAnalysis): string[] {
  const { annual, fadingParameters } = analysis.availability;
  if (!annual || !fadingParameters) return [];
  return [
    ...listBudgetNotes(analysis),
    ...listRadioNotes(analysis),
    ...listBoundNotes(annual),
    ...listExtrapolationNotes(fadingParameters),
  ];
}
