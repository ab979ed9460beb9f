import {
  computeInclinationMrad,
  getLowerAntennaElevationM,
  type MultipathParameters,
} from './multipath';

export type MultipathVariable =
  | 'distance'
  | 'frequency'
  | 'inclination'
  | 'lowerAntennaElevation'
  | 'refractivityGradient'
  | 'terrainRoughness';

/** The variables of `path` that lie outside the data to which ITU-R P.530-17 §2.3.1 was fitted. */
export function listExtrapolatedVariables(path: MultipathParameters): MultipathVariable[] {
  const checks: [variable: MultipathVariable, value: number, min: number, max: number][] = [
    ['distance', path.distanceKm, 7.5, 185],
    ['frequency', path.freqGHz, 15 / path.distanceKm, 37],
    ['inclination', computeInclinationMrad(path), 0, 37],
    ['lowerAntennaElevation', getLowerAntennaElevationM(path), 17, 2300],
    ['refractivityGradient', path.refractivityGradient, -860, -150],
    ['terrainRoughness', path.terrainRoughnessM, 6, 850],
  ];
  return checks
    .filter(([, value, min, max]) => value < min || value > max)
    .map(([variable]) => variable);
}
