import {
  formatAngle,
  formatAzimuth,
  formatFigure,
  formatHeight,
  formatTilt,
} from '@/lib/format/figures';
import type { MagneticField } from '@/lib/geo/magneticAzimuth';
import { formatKFactor } from '@/lib/input/kFactor';
import { POLARIZATION_LABELS } from '@/lib/link/polarization';
import type { CalculationSettings, DisplaySettings } from '@/lib/settings/settings';

import type { Alignment } from './alignment';

interface AlignmentTexts {
  trueAzimuth: string;
  magneticAzimuth: string;
  tilt: string;
  antennaHeight: string;
  polarization: string;
  beamwidth: string;
  expectedLevel: string;
}

export function formatAlignment(alignment: Alignment, settings: DisplaySettings): AlignmentTexts {
  return {
    trueAzimuth: formatAzimuth(alignment.trueAzimuthDeg),
    // The model's declination is uncertain by at least 0.26°.
    magneticAzimuth: formatAzimuth(alignment.magneticAzimuthDeg, 1),
    tilt: formatTilt(alignment.tiltDeg),
    antennaHeight: formatHeight(alignment.antennaHeightM, settings, 1),
    polarization: POLARIZATION_LABELS[alignment.polarization],
    beamwidth: formatAngle(alignment.beamwidthDeg),
    expectedLevel: formatFigure(alignment.expectedLevel.rxDbm, 'dBm'),
  };
}

/** "k = 4/3" or "k = 1, tilt without earth curvature". */
export function describeCalculationSettings({ kFactor, curvatureOn }: CalculationSettings): string {
  return `k = ${formatKFactor(kFactor)}${curvatureOn ? '' : ', tilt without earth curvature'}`;
}

/** The warnings that accompany the magnetic azimuth wherever it is shown. */
export function listMagneticWarnings(field: MagneticField): string[] {
  const warnings: string[] = [];
  if (field.compassReliability === 'unusable') {
    warnings.push('Do not use the magnetic azimuth this close to the magnetic pole.');
  }
  if (field.compassReliability === 'degraded') {
    warnings.push('Any compass is unreliable near the magnetic pole. Use a landmark or the sun.');
  }
  if (field.isModelExpired) {
    warnings.push(
      'The magnetic model has expired, so compass bearings may be off. Update Clearhop.',
    );
  }
  return warnings;
}
