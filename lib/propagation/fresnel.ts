/** The radius of the first Fresnel zone `distKm` along a path: ITU-R P.530, equation (3). */
export function computeFresnelRadiusM(distKm: number, distanceKm: number, freqGHz: number): number {
  return 17.3 * Math.sqrt((distKm * (distanceKm - distKm)) / (freqGHz * distanceKm));
}
