declare module 'magvar' {
  /** The WMM2025 declination in degrees, east positive. */
  export function magvar(lat: number, lng: number, altitudeKm: number, time: Date): number;
}
