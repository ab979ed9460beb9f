import type { SiteId } from '@/lib/link/sites';

import {
  createStoredUnit,
  DIAMETER_UNITS,
  FREQUENCY_UNITS,
  HEIGHT_UNITS,
  LATITUDE_UNITS,
  LONGITUDE_UNITS,
  PERCENT_UNITS,
  type Unit,
} from './units';

interface FieldDefinition {
  label: string;
  /**
   * Patterns for a whole header in lower case, without its spaces, unit and site marker. Where two
   * columns match a field, the one with the earlier pattern is used.
   */
  headerPatterns: string[];
  /** The first is the stored unit. */
  units?: Unit[];
}

const SITE_FIELDS = {
  siteName: {
    label: 'Site name',
    headerPatterns: ['(site|station|tower|place)?name', 'site|station', '(site)?(id|code)|label'],
  },
  lat: {
    label: 'Latitude',
    headerPatterns: ['(site)?lat(itude?)?(deg)?', 'y'],
    units: LATITUDE_UNITS,
  },
  lng: {
    label: 'Longitude',
    headerPatterns: ['(site)?(lng|lon|long|longitude?)(deg)?', 'x'],
    units: LONGITUDE_UNITS,
  },
  position: {
    label: 'Coordinates',
    headerPatterns: ['coord(inate)?s?|position|location|lat(itude)?(lng|lon|long|longitude)'],
  },
  antennaHeightM: {
    label: 'Antenna height',
    headerPatterns: [
      '(antenna|ant|dish|mount(ing)?)(height|ht|agl)(agl|aboveground)?|(antenna)?cent(er|re)line',
      '(height|ht)(agl|aboveground)?|agl',
      '(max|maximum|tower|mast|structure)height(agl)?',
    ],
    units: HEIGHT_UNITS,
  },
  groundElevM: {
    label: 'Ground elevation',
    // "Altitude" is absent because it is often a GPS altitude or that of the antenna.
    headerPatterns: [
      '(manual)?ground(elevation|elev|level|height|altitude)?(amsl|asl)?',
      '(site)?(elevation|elev)(amsl|asl)?',
    ],
    units: HEIGHT_UNITS,
  },
  antennaDiameterM: {
    label: 'Antenna diameter',
    headerPatterns: ['(antenna|ant|dish)?(diameter|diam|dia)|(antenna|ant|dish)size'],
    units: DIAMETER_UNITS,
  },
  efficiencyPct: {
    label: 'Efficiency',
    headerPatterns: ['(antenna|ant)?(efficiency|eff)'],
    units: PERCENT_UNITS,
  },
  gainDbi: {
    label: 'Datasheet gain',
    headerPatterns: ['(datasheet|antenna|ant)?gain'],
    units: createStoredUnit('dBi', 'dB'),
  },
  latHemisphere: {
    label: 'North or south',
    headerPatterns: ['ns|lat(itude)?(hemisphere|hemi?|dir(ection)?|ref)'],
  },
  lngHemisphere: {
    label: 'East or west',
    headerPatterns: ['ew|(lng|lon|long|longitude)(hemisphere|hemi?|dir(ection)?|ref)'],
  },
} satisfies Record<string, FieldDefinition>;

const LINK_FIELDS = {
  linkName: {
    label: 'Link name',
    headerPatterns: ['(link|hop|path)name', 'link|hop|path', '(link|hop|path)(id|ref)'],
  },
  freqGHz: {
    label: 'Frequency',
    headerPatterns: ['(cent(er|re))?(frequency|frequencies|freq)', '(frequency|freq)?band'],
    units: FREQUENCY_UNITS,
  },
  txPowerDbm: {
    label: 'Transmit power',
    headerPatterns: ['(tx|transmit|transmitter|output)?(power|pwr)'],
    units: createStoredUnit('dBm'),
  },
  extraLossDb: {
    label: 'Extra losses',
    headerPatterns: ['extraloss(es)?', '(other|misc|cable|feeder)loss(es)?|losses'],
    units: createStoredUnit('dB'),
  },
  polarization: { label: 'Polarisation', headerPatterns: ['polari[sz]ation|pol'] },
  rxThresholdDbm: {
    label: 'Receiver threshold',
    headerPatterns: ['(rx|receiver?)?(threshold(level)?|sensitivity)'],
    units: createStoredUnit('dBm'),
  },
  targetAvailabilityPct: {
    label: 'Target availability',
    headerPatterns: ['(target|required)availability|availabilitytarget'],
    units: PERCENT_UNITS,
  },
  clearanceMarginM: {
    label: 'Height margin',
    headerPatterns: ['(height|clearance)margin'],
    units: HEIGHT_UNITS,
  },
  clutterHeightM: {
    label: 'Tree allowance',
    headerPatterns: ['(tree|clutter)(allowance|height)'],
    units: HEIGHT_UNITS,
  },
  rainRateMmH: {
    label: 'Rain rate',
    headerPatterns: ['(manual)?rainrate(mmhr?)?'],
    units: createStoredUnit('mm/h'),
  },
  refractivityGradient: {
    label: 'Refractivity gradient',
    headerPatterns: ['(manual)?refractivitygradient(nkm)?'],
    units: createStoredUnit('N/km'),
  },
  terrainRoughnessM: {
    label: 'Terrain roughness',
    headerPatterns: ['(manual)?terrainroughness'],
    units: createStoredUnit('m'),
  },
  radio: { label: 'Radio (JSON)', headerPatterns: ['radiojson'] },
  obstacles: { label: 'Obstacles (JSON)', headerPatterns: ['obstaclesjson'] },
  /** Continues the latitude or longitude in the column to its left. */
  coordinatePart: { label: 'Minutes, seconds or N/S/E/W', headerPatterns: [] },
} satisfies Record<string, FieldDefinition>;

export type FieldId = keyof typeof SITE_FIELDS | keyof typeof LINK_FIELDS;

/** Everything that a column can hold. */
export const FIELDS: Record<FieldId, FieldDefinition> = { ...SITE_FIELDS, ...LINK_FIELDS };

export const FIELD_IDS = Object.keys(FIELDS) as FieldId[];

/** The meaning of a column. */
export interface Assignment {
  fieldId: FieldId;
  /** Null for a field of the link, of both its ends, or of the only site in a row. */
  siteId: SiteId | null;
  /** Null where no unit is stated, in which case the stored unit applies. */
  unit: Unit | null;
}

export function isSiteField(fieldId: FieldId): boolean {
  return fieldId in SITE_FIELDS;
}

export function isCoordinateField(fieldId: FieldId): boolean {
  return fieldId === 'lat' || fieldId === 'lng' || fieldId === 'position';
}

/** "Latitude A" or "Frequency". */
export function getAssignmentLabel({ fieldId, siteId }: Omit<Assignment, 'unit'>): string {
  return siteId ? `${FIELDS[fieldId].label} ${siteId}` : FIELDS[fieldId].label;
}

export const UNUSED_COLUMN_LABEL = 'Not used';

/** The label, with the unit where that is not the stored one: "Antenna height A (ft)". */
export function describeAssignment(assignment: Assignment | null): string {
  if (!assignment) return UNUSED_COLUMN_LABEL;
  const { unit } = assignment;
  return (
    getAssignmentLabel(assignment) + (unit && unit.scale !== 1 ? ` (${unit.spellings[0]})` : '')
  );
}
