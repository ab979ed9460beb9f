import { formatCompactNumber } from '@/lib/format/numbers';
import type { ParseResult } from '@/lib/input/parseResult';
import { normalizePunctuation } from '@/lib/input/punctuation';
import { RANGES } from '@/lib/link/limits';

import {
  type AngleNotation,
  type Hemisphere,
  listAnglePairs,
  normalizeAngleText,
  parseAngleNotation,
} from './angleNotation';
import type { Axis, Coordinates } from './coordinates';
import { extractUriCoordinates, findUri } from './mapUri';

export const NOT_A_PAIR_MESSAGE = 'Not a pair of coordinates';

const HEMISPHERES: Record<Hemisphere, { axis: Axis; sign: '+' | '-' }> = {
  N: { axis: 'lat', sign: '+' },
  S: { axis: 'lat', sign: '-' },
  E: { axis: 'lng', sign: '+' },
  W: { axis: 'lng', sign: '-' },
};

const AXIS_TEXTS = {
  lat: { name: 'Latitude', invalid: 'Not a latitude', hemisphere: 'Use N or S here' },
  lng: { name: 'Longitude', invalid: 'Not a longitude', hemisphere: 'Use E or W here' },
};

/** Two numbers copied from adjacent spreadsheet cells are a pair, not degrees and minutes. */
const TWO_CELLS_PATTERN = /^[^\t]*\d\t[\d.,]+\s*$/;
/** "Lat: 47.42, Long: 10.98", in either order. */
const LABELED_AXES_PATTERN =
  /^(lat|lon|lng)[a-z]*[.:= ]+(.+?)[,; ]+(?!\1)(lat|lon|lng)[a-z]*[.:= ]+(.+)$/i;
/** The text around a shared position: any name up to the last ": ", and a remark such as "(±6 m)". */
const SHARED_TEXT_PATTERN = /^(?:(.*): )?[([]?(.*?)[)\]]?(?: \([^()]*\))?$/;
const LONGITUDE_FIRST_LABEL_PATTERN = /\b(?:lon|lng|long|longitude)\W+lat(?:itude)?\W*$/i;

function convertToDegrees(angle: AngleNotation, axis: Axis): ParseResult<number> {
  const hemisphere = angle.hemisphere && HEMISPHERES[angle.hemisphere];
  if (hemisphere && hemisphere.axis !== axis) {
    return { ok: false, error: AXIS_TEXTS[axis].hemisphere };
  }
  if (hemisphere && angle.sign && angle.sign !== hemisphere.sign) {
    return { ok: false, error: `The sign contradicts ${angle.hemisphere}` };
  }

  const [degrees, minutes = 0, seconds = 0] = angle.components;
  if (minutes >= 60) return { ok: false, error: 'Minutes must be under 60' };
  if (seconds >= 60) return { ok: false, error: 'Seconds must be under 60' };

  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  const { min, max } = RANGES[axis];
  if (magnitudeDeg > max) {
    return { ok: false, error: `Must be ${formatCompactNumber(min)} to ${max}` };
  }
  const isNegative = (hemisphere?.sign ?? angle.sign) === '-' && magnitudeDeg > 0;
  return { ok: true, value: isNegative ? -magnitudeDeg : magnitudeDeg };
}

/**
 * Reads one coordinate in degrees, degrees and minutes, or degrees, minutes and seconds, with a
 * sign or a hemisphere letter: "−33.8688", "47,42", "N10 46.592", "0°07′39″ W".
 */
export function parseCoordinate(text: string, axis: Axis): ParseResult<number> {
  const angle = TWO_CELLS_PATTERN.test(text) ? null : parseAngleNotation(normalizeAngleText(text));
  return angle ? convertToDegrees(angle, axis) : { ok: false, error: AXIS_TEXTS[axis].invalid };
}

function combineAxes(lat: ParseResult<number>, lng: ParseResult<number>): ParseResult<Coordinates> {
  if (!lat.ok) return { ok: false, error: `${AXIS_TEXTS.lat.name}: ${lat.error}` };
  if (!lng.ok) return { ok: false, error: `${AXIS_TEXTS.lng.name}: ${lng.error}` };
  return { ok: true, value: { lat: lat.value, lng: lng.value } };
}

function parseAxes(latText: string, lngText: string): ParseResult<Coordinates> {
  return combineAxes(parseCoordinate(latText, 'lat'), parseCoordinate(lngText, 'lng'));
}

function getWrittenAxis({ hemisphere }: AngleNotation): Axis | null {
  return hemisphere && HEMISPHERES[hemisphere].axis;
}

function parsePair(text: string): ParseResult<Coordinates> {
  const [, label = '', pairText = ''] = SHARED_TEXT_PATTERN.exec(text) ?? [];
  const pairs = listAnglePairs(normalizeAngleText(pairText));
  if (pairs.length === 0) return { ok: false, error: NOT_A_PAIR_MESSAGE };
  if (pairs.length > 1) return { ok: false, error: 'Unclear pair: put ; between the two' };

  const [first, second] = pairs[0];
  const isLongitudeFirst =
    getWrittenAxis(first) === 'lng' ||
    getWrittenAxis(second) === 'lat' ||
    LONGITUDE_FIRST_LABEL_PATTERN.test(label);
  const [lat, lng] = isLongitudeFirst ? [second, first] : [first, second];
  return combineAxes(convertToDegrees(lat, 'lat'), convertToDegrees(lng, 'lng'));
}

/**
 * Reads a position from a pair of coordinates, this app's shared text, a `geo:` URI or a map URL.
 * The latitude comes first unless a hemisphere letter or a label says otherwise.
 */
export function parsePosition(text: string): ParseResult<Coordinates> {
  const normalizedText = normalizePunctuation(text);
  // The pair comes first, because the site name in shared text can resemble the other forms.
  const pair = parsePair(normalizedText);
  if (pair.ok) return pair;

  const uri = findUri(normalizedText);
  if (uri) {
    const texts = extractUriCoordinates(uri);
    return texts.ok ? parseAxes(...texts.value) : texts;
  }

  const [, firstLabel, first, secondLabel, second] =
    LABELED_AXES_PATTERN.exec(normalizedText) ?? [];
  if (firstLabel?.toLowerCase() === 'lat') return parseAxes(first, second);
  if (secondLabel?.toLowerCase() === 'lat') return parseAxes(second, first);
  return pair;
}
