import type { LocationPermission, LocationService } from '@/lib/device/location';

const PROMPT_TIMEOUT_MS = 1;

function getBrowserPosition(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );
}

/** A browser prompts only when a position is requested, so request one with no time to find it. */
async function promptForPermission(): Promise<LocationPermission['status']> {
  try {
    await getBrowserPosition({ timeout: PROMPT_TIMEOUT_MS });
    return 'granted';
  } catch (error) {
    const isDenied =
      error instanceof GeolocationPositionError && error.code === error.PERMISSION_DENIED;
    return isDenied ? 'denied' : 'granted';
  }
}

export const browserLocation: LocationService = {
  isEnabled: async () => 'geolocation' in navigator,
  getPermission: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return { status: state === 'prompt' ? 'undetermined' : state, isApproximate: false };
  },
  requestPermission: async () => ({ status: await promptForPermission(), isApproximate: false }),
  getCurrentFix: async () => {
    const { coords } = await getBrowserPosition({ enableHighAccuracy: true });
    return {
      position: { lat: coords.latitude, lng: coords.longitude },
      accuracyM: coords.accuracy,
      // An emulated position keeps the time at which it was set, and would soon count as stale.
      timestampMs: Date.now(),
    };
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
