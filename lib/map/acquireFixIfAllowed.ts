import type { LocationService } from '@/lib/device/location';
import { acquireFix, type FixResult } from '@/lib/location/acquireFix';

/** As `acquireFix`, but never prompts: a permission that is undetermined counts as denied. */
export function acquireFixIfAllowed(location: LocationService): Promise<FixResult> {
  return acquireFix({ ...location, requestPermission: location.getPermission });
}
