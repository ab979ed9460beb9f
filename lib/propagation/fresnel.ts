/**
 * The first Fresnel radius in meters is this coefficient times √(d1·d2), with the distances to both
 * ends in kilometers: ITU-R P.530, equation (3). A loop over a profile computes it once.
 */
export function computeFresnelCoefficient(distanceKm: number, freqGHz: number): number {
  return 17.3 / Math.sqrt(freqGHz * distanceKm);
}

/** The radius of the first Fresnel zone `distKm` along a path. */
export function computeFresnelRadiusM(distKm: number, distanceKm: number, freqGHz: number): number {
  return computeFresnelCoefficient(distanceKm, freqGHz) * Math.sqrt(distKm * (distanceKm - distKm));
}
