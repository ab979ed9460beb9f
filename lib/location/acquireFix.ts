import type { LocationFix, LocationService } from '@/lib/device/location';
import type { Coordinates } from '@/lib/geo/coordinates';

export type FixResult =
  | { status: 'acquired'; position: Coordinates; accuracyM: number | null; isApproximate: boolean }
  | { status: 'denied' | 'servicesOff' | 'timeout' | 'failed' };

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 10_000;
const RETRY_DELAY_MS = 1000;

/**
 * Asks for permission if needed, then waits for a current fix. The time that the user spends in
 * the permission prompt does not count towards the timeout. Never rejects.
 */
export async function acquireFix(location: LocationService): Promise<FixResult> {
  try {
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!(await location.isEnabled())) return { status: 'servicesOff' };

    const { status, isApproximate } = await location.requestPermission();
    if (status !== 'granted') return { status: 'denied' };

    const fix = await waitForCurrentFix(location);
    if (fix === null) return { status: 'timeout' };
    return { status: 'acquired', position: fix.position, accuracyM: fix.accuracyM, isApproximate };
  } catch {
    return { status: 'failed' };
  }
}

/** As `acquireFix`, but never prompts: a permission that is undetermined counts as denied. */
export function acquireFixIfAllowed(location: LocationService): Promise<FixResult> {
  return acquireFix({ ...location, requestPermission: location.getPermission });
}

/** Repeats the request while the system answers from its cache. Resolves to null on timeout. */
async function waitForCurrentFix(location: LocationService): Promise<LocationFix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });

  try {
    for (;;) {
      const fix = await Promise.race([timeout, location.getCurrentFix()]);
      if (fix === null || Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS) return fix;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  } finally {
    clearTimeout(timer);
  }
}
