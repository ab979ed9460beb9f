/** Free-space path loss between isotropic antennas (ITU-R P.525). */
export function computeFreeSpaceLossDb(distanceKm: number, freqGHz: number): number {
  return 92.45 + 20 * Math.log10(distanceKm) + 20 * Math.log10(freqGHz);
}
