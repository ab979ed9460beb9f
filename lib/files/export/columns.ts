import round from 'lodash/round';

import { truncateAvailability } from '@/lib/availability/formatAvailability';
import { CLEARANCE_LABELS } from '@/lib/clearance/describeClearance';
import { getClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { normalizeAzimuthDeg } from '@/lib/geo/angles';
import { getEntryValue } from '@/lib/input/numberEntry';
import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import { getApplicableDatasheetGain } from '@/lib/link/antennaGain';
import type { LinkContent } from '@/lib/link/content';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';

/** Values by column header, in metric units whatever the settings. Nullish is an empty cell. */
export type ColumnValues = Record<string, string | number | null | undefined>;

const BOUND_LABELS = { exact: '', atLeast: 'at least', atMost: 'at most' };

function mergeSiteValues(getValues: (siteId: SiteId) => ColumnValues): ColumnValues {
  return Object.assign({}, ...SITE_IDS.map(getValues));
}

function roundResult(value: number | null | undefined, decimalCount = 2): number | null {
  return typeof value === 'number' ? round(value, decimalCount) : null;
}

/** The user's inputs, unrounded, under headers that `recognizeHeader` reads. */
export function getInputValues(link: LinkContent): ColumnValues {
  const siteValues = mergeSiteValues((siteId) => {
    const site = link[`site${siteId}`];
    return {
      [`Site ${siteId}`]: site.name,
      [`Latitude ${siteId}`]: site.lat,
      [`Longitude ${siteId}`]: site.lng,
      [`Manual ground elevation ${siteId} (m)`]:
        site.elevSource === 'manual' ? site.groundElevM : null,
      [`Antenna height ${siteId} (m)`]: site.antennaHeightM,
      [`Antenna diameter ${siteId} (m)`]: site.antennaDiameterM,
      [`Efficiency ${siteId} (%)`]: site.efficiencyPct,
      [`Datasheet gain ${siteId} (dBi)`]: getEntryValue(
        getApplicableDatasheetGain(site, link.freqGHz),
      ),
    };
  });
  return {
    Link: link.name,
    ...siteValues,
    'Frequency (GHz)': link.freqGHz,
    'Transmit power (dBm)': link.txPowerDbm,
    'Extra losses (dB)': link.extraLossDb,
    Polarisation: link.polarization,
    'Receiver threshold (dBm)': link.rxThresholdDbm,
    'Target availability (%)': link.targetAvailabilityPct,
    'Height margin (m)': link.clearanceMarginM,
    'Tree allowance (m)': link.clutterHeightM,
    'Manual rain rate (mm/h)': link.manualClimate?.rainRateMmH,
    'Manual refractivity gradient (N/km)': link.manualClimate?.refractivityGradient,
    'Manual terrain roughness (m)': link.manualClimate?.terrainRoughnessM,
  };
}

/** The inputs that are lists. Without them, an import could change the clearance status. */
export function getListValues({ radio, obstacles }: LinkContent): ColumnValues {
  return {
    'Radio (JSON)': JSON.stringify(radio),
    'Obstacles (JSON)': JSON.stringify(obstacles),
  };
}

/**
 * Results and fetched values, under headers that `recognizeHeader` ignores. They are computed again
 * after an import, so that none goes stale when a coordinate is edited in the file.
 */
export function getResultValues(analysis: LinkAnalysis): ColumnValues {
  const { results, pathAnalysis, budget, availability } = analysis;
  const siteValues = mergeSiteValues((siteId) => {
    const site = results[`site${siteId}`];
    const azimuthDeg = roundResult(site.azimuthDeg);
    return {
      [`True azimuth ${siteId} (deg)`]: azimuthDeg && roundResult(normalizeAzimuthDeg(azimuthDeg)),
      [`Upward tilt ${siteId} (deg)`]: roundResult(site.tiltDeg),
      [`Ground elevation used ${siteId} (m)`]: roundResult(site.groundElevM),
      [`Gain used ${siteId} (dBi)`]: roundResult(site.gainDbi),
    };
  });
  const annual = availability.annual && truncateAvailability(availability.annual);
  return {
    'Distance (km)': roundResult(results.distanceKm, 3),
    Verdict: CLEARANCE_LABELS[getClearanceStatus(pathAnalysis)].short,
    'Clearance at critical point (m)': roundResult(pathAnalysis?.criticalPoint?.clearanceM),
    ...siteValues,
    'Free-space path loss (dB)': roundResult(results.fsplDb),
    'Free-space received power (dBm)': roundResult(results.rxDbm),
    'Gas loss (dB)': roundResult(budget.gasLossDb),
    'Obstruction loss (dB)': budget.isTerrainChecked ? roundResult(budget.diffractionLossDb) : null,
    'Expected on site (dBm)': roundResult(budget.expectedRxDbm),
    'Terrain checked': budget.isTerrainChecked ? 'yes' : 'no',
    'Fade margin (dB)': roundResult(budget.fadeMarginDb),
    'Availability bound': annual && BOUND_LABELS[annual.bound],
    'Availability (%)': annual?.pct,
  };
}
