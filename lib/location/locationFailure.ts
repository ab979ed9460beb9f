import type { ProblemText } from '@/lib/format/problemText';

import type { FixResult } from './acquireFix';

export type LocationFailure = Exclude<FixResult['status'], 'acquired'>;

export const LOCATION_FAILURE_TEXTS: Record<LocationFailure, ProblemText> = {
  denied: {
    title: 'Location is off for Clearhop',
    message: 'Allow it, so that Clearhop can tell where you stand.',
  },
  servicesOff: {
    title: 'Location is switched off on this device',
    message: 'Turn it on in the phone’s settings, then try again.',
  },
  timeout: {
    title: 'No position after 15 seconds',
    message: 'Move to where you can see the sky, then try again.',
  },
  failed: {
    title: 'Could not read your position',
    message: 'Check that location is on, then try again.',
  },
};
