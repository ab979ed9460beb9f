import * as Location from 'expo-location';
import { Accelerometer, type AccelerometerMeasurement, Magnetometer } from 'expo-sensors';

import type { Unsubscribe } from '@/lib/device/subscription';
import { normalizeAzimuthDeg, toDegrees } from '@/lib/geo/angles';

/**
 * The direction of the phone's top edge, in [0°, 360°). The system's true heading is left out: it
 * is unknown without a position fix, and the app applies the site's declination itself.
 */
export interface CompassHeading {
  magneticHeadingDeg: number;
  isCalibrated: boolean;
}

export interface Compass {
  /** Whether the device has a magnetometer. */
  isAvailable: () => Promise<boolean>;
  /** Needs location permission: without it, iOS rejects and Android reports nothing. */
  watchHeading: (listener: (heading: CompassHeading) => void) => Promise<Unsubscribe>;
  /** Reports several times a second whether the phone is level enough for a stable heading. */
  watchIsFlat: (listener: (isFlat: boolean) => void) => Unsubscribe;
}

const HIGHEST_ACCURACY_LEVEL = 3;
const MAX_FLAT_INCLINATION_DEG = 35;
const ACCELEROMETER_INTERVAL_MS = 250;

function toHeading({ magHeading, accuracy }: Location.LocationHeadingObject): CompassHeading {
  return {
    magneticHeadingDeg: normalizeAzimuthDeg(magHeading),
    isCalibrated: accuracy >= HIGHEST_ACCURACY_LEVEL,
  };
}

/** The magnitude of `z` is used because face-up gravity is −1 g on iOS and +1 g on Android. */
function computeInclinationDeg({ x, y, z }: AccelerometerMeasurement): number {
  return toDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z)));
}

export const deviceCompass: Compass = {
  isAvailable: () => Magnetometer.isAvailableAsync(),
  watchHeading: async (listener) => {
    const subscription = await Location.watchHeadingAsync((heading) =>
      listener(toHeading(heading)),
    );
    return () => subscription.remove();
  },
  watchIsFlat: (listener) => {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    const subscription = Accelerometer.addListener((measurement) =>
      listener(computeInclinationDeg(measurement) <= MAX_FLAT_INCLINATION_DEG),
    );
    return () => subscription.remove();
  },
};
