import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapRegion } from '@/lib/map/region';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toGoogleRegion({ center, latSpanDeg, lngSpanDeg }: MapRegion): Region {
  return { ...toLatLng(center), latitudeDelta: latSpanDeg, longitudeDelta: lngSpanDeg };
}
