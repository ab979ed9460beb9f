import { normalizeAzimuthDeg } from '@/lib/geo/angles';
import type { DisplaySettings } from '@/lib/settings/settings';

import { formatCompactNumber, formatNumber, UNKNOWN_TEXT } from './numbers';
import { KILOMETERS_PER_DISTANCE_UNIT, METERS_PER_HEIGHT_UNIT } from './units';

/** A value and its unit, separated by one space: "−43.32 dBm". */
export function formatFigure(value: number | null, unit: string, decimalCount = 2): string {
  return value === null ? UNKNOWN_TEXT : `${formatNumber(value, decimalCount)} ${unit}`;
}

export function formatDistance(
  distanceKm: number | null,
  { distUnit }: DisplaySettings,
  decimalCount = 2,
): string {
  if (distanceKm === null) return UNKNOWN_TEXT;
  return formatFigure(distanceKm / KILOMETERS_PER_DISTANCE_UNIT[distUnit], distUnit, decimalCount);
}

export function formatHeight(
  heightM: number | null,
  { heightUnit }: DisplaySettings,
  decimalCount = 2,
): string {
  if (heightM === null) return UNKNOWN_TEXT;
  return formatFigure(heightM / METERS_PER_HEIGHT_UNIT[heightUnit], heightUnit, decimalCount);
}

/** A height as it was typed, without trailing zeros: "18 m". */
export function formatCompactHeight(heightM: number, { heightUnit }: DisplaySettings): string {
  return `${formatCompactNumber(heightM / METERS_PER_HEIGHT_UNIT[heightUnit])} ${heightUnit}`;
}

/** In the height unit below a kilometer: "79 m" or "2.40 km". */
export function formatShortDistance(distanceM: number, settings: DisplaySettings): string {
  return distanceM < 1000
    ? formatHeight(distanceM, settings, 0)
    : formatDistance(distanceM / 1000, settings);
}

/** To the kilohertz, without trailing zeros: "18 GHz" or "6.09345 GHz". */
export function formatFrequency(freqGHz: number): string {
  return `${formatCompactNumber(freqGHz, 6)} GHz`;
}

/** "72.9 Mbit/s". */
export function formatCapacity(capacityMbps: number): string {
  return `${formatCompactNumber(capacityMbps, 1)} Mbit/s`;
}

export function formatAngle(angleDeg: number | null, decimalCount = 2): string {
  return angleDeg === null ? UNKNOWN_TEXT : `${formatNumber(angleDeg, decimalCount)}°`;
}

/** Rounds before it normalizes, so that 359.999° shows as 0.00°. */
export function formatAzimuth(azimuthDeg: number | null, decimalCount = 2): string {
  if (azimuthDeg === null) return UNKNOWN_TEXT;
  return formatAngle(normalizeAzimuthDeg(Number(azimuthDeg.toFixed(decimalCount))), decimalCount);
}

/** "0.29° DOWN", "0.21° UP" or "0.00° LEVEL". */
export function formatTilt(tiltDeg: number | null): string {
  if (tiltDeg === null) return UNKNOWN_TEXT;
  const magnitude = formatAngle(Math.abs(tiltDeg));
  if (magnitude === formatAngle(0)) return `${magnitude} LEVEL`;
  return `${magnitude} ${tiltDeg > 0 ? 'UP' : 'DOWN'}`;
}

/** Puts a no-break space before each unit in a sentence, so that "5.9 m" stays on one line. */
export function bindUnitsToNumbers(sentence: string): string {
  return sentence.replace(/(\d) (?=(m|ft|km|mi|dB[mi]?|GHz)\b)/g, '$1\u00A0');
}
