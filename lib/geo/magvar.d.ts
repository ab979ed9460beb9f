declare module 'magvar' {
  /** The decimal year at which the model expires. */
  export const MODEL_VALID_UNTIL: number;

  /** `declination` is in degrees, east positive. `h` is the horizontal intensity in nT. */
  export function magneticField(
    lat: number,
    lng: number,
    altitudeKm: number,
    time: Date,
  ): { declination: number; h: number; decimalYear: number };
}
