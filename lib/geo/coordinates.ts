/** A position in decimal degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export type Axis = keyof Coordinates;

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
