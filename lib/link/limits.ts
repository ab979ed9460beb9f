/** An inclusive numeric range. */
export interface Range {
  min: number;
  max: number;
}

/** The valid range of every numeric input, in its stored unit. */
export const RANGES = {
  lat: { min: -90, max: 90 },
  lng: { min: -180, max: 180 },
  groundElevM: { min: -500, max: 9000 },
  antennaHeightM: { min: 0, max: 300 },
  antennaDiameterM: { min: 0.1, max: 5 },
  efficiencyPct: { min: 1, max: 100 },
  gainDbi: { min: 0, max: 70 },
  freqGHz: { min: 1, max: 100 },
  txPowerDbm: { min: -10, max: 40 },
  extraLossDb: { min: 0, max: 100 },
  kFactor: { min: 0.4, max: 10 },
  clearanceMarginM: { min: 0, max: 50 },
  clutterHeightM: { min: 0, max: 100 },
  obstacleHeightM: { min: 0, max: 1000 },
  rxThresholdDbm: { min: -120, max: -20 },
  targetAvailabilityPct: { min: 90, max: 99.9999 },
  capacityMbps: { min: 0.1, max: 100_000 },
  rainRateMmH: { min: 0, max: 300 },
  refractivityGradient: { min: -2000, max: 0 },
  terrainRoughnessM: { min: 0, max: 3000 },
  measuredRxDbm: { min: -120, max: 20 },
} as const satisfies Record<string, Range>;

export type Quantity = keyof typeof RANGES;

export const MIN_PATH_LENGTH_M = 10;
/** The longest path for which the server returns a profile. */
export const MAX_PROFILE_LENGTH_KM = 300;

export const MAX_NAME_LENGTH = 60;
export const MAX_MODULATION_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;

export const MAX_LINK_COUNT = 500;
export const MAX_OBSTACLE_COUNT = 50;
export const MAX_RADIO_MODE_COUNT = 32;
/** Per site. */
export const MAX_MEASUREMENT_COUNT = 100;
