import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { Coordinates } from '@/lib/geo/coordinates';

export interface LocationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** The user granted only an approximate location, which can be kilometers off. */
  isApproximate: boolean;
}

export interface LocationFix {
  position: Coordinates;
  accuracyM: number | null;
  /** Unix time of the measurement. */
  timestampMs: number;
}

export interface LocationService {
  /** Whether location services are switched on for the whole device. */
  isEnabled: () => Promise<boolean>;
  /** Never prompts. */
  getPermission: () => Promise<LocationPermission>;
  /** Prompts if the system still allows a prompt. */
  requestPermission: () => Promise<LocationPermission>;
  /** May never settle, and may return a cached fix: call it through `acquireFix`. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: response.status,
    isApproximate: response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse',
  };
}

export const deviceLocation: LocationService = {
  isEnabled: () => Location.hasServicesEnabledAsync(),
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getCurrentFix: async () => {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
    });
    return {
      position: { lat: coords.latitude, lng: coords.longitude },
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    };
  },
  openSettings: () => openSettings(),
};
