export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps an angle into [0°, 360°). */
export function normalizeAzimuthDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps an angle into [−180°, 180°): a longitude, or the shorter turn between two azimuths. */
export function normalizeSignedDeg(angleDeg: number): number {
  return normalizeAzimuthDeg(angleDeg + 180) - 180;
}
