import type { Compass } from '@/lib/device/compass';
import type { NetworkMonitor } from '@/lib/device/network';
import type { Unsubscribe } from '@/lib/device/subscription';
import { normalizeAzimuthDeg } from '@/lib/geo/angles';

/** Safari's extension of the event. A negative accuracy means an uncalibrated compass. */
type OrientationEvent = DeviceOrientationEvent & { webkitCompassAccuracy?: number };

const MAX_FLAT_INCLINATION_DEG = 35;

function subscribeToEvents(types: string[], listener: (event: Event) => void): Unsubscribe {
  const controller = new AbortController();
  types.forEach((type) => window.addEventListener(type, listener, { signal: controller.signal }));
  return () => controller.abort();
}

function subscribeToOrientation(listener: (event: OrientationEvent) => void): Unsubscribe {
  return subscribeToEvents(['deviceorientationabsolute'], (event) =>
    listener(event as OrientationEvent),
  );
}

export const browserNetwork: NetworkMonitor = {
  subscribe: (listener) =>
    subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
};

export const browserCompass: Compass = {
  isAvailable: async () => 'DeviceOrientationEvent' in window,
  watchHeading: async (listener) =>
    subscribeToOrientation(({ alpha, webkitCompassAccuracy = 0 }) => {
      if (alpha === null) return;
      listener({
        // `alpha` increases anticlockwise.
        magneticHeadingDeg: normalizeAzimuthDeg(-alpha),
        isCalibrated: webkitCompassAccuracy >= 0,
      });
    }),
  watchIsFlat: (listener) =>
    subscribeToOrientation(({ beta, gamma }) =>
      listener(Math.hypot(beta ?? 0, gamma ?? 0) <= MAX_FLAT_INCLINATION_DEG),
    ),
};
