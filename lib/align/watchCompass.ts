import isEqual from 'lodash/isEqual';

import type { Compass } from '@/lib/device/compass';
import type { LocationService } from '@/lib/device/location';
import type { Unsubscribe } from '@/lib/device/subscription';

import { createHeadingFilter } from './headingFilter';

const FIRST_HEADING_TIMEOUT_MS = 5000;

type CompassProblem =
  'noSensor' | 'servicesOff' | 'permissionUndetermined' | 'permissionDenied' | 'noHeading';

export interface CompassState {
  problem: CompassProblem | null;
  /** Smoothed. Null until the first sample. */
  magneticHeadingDeg: number | null;
  isCalibrated: boolean;
  isFlat: boolean;
}

export const INITIAL_COMPASS_STATE: CompassState = {
  problem: null,
  magneticHeadingDeg: null,
  isCalibrated: true,
  isFlat: true,
};

interface CompassServices {
  compass: Compass;
  location: LocationService;
}

async function findProblem({ compass, location }: CompassServices): Promise<CompassProblem | null> {
  if (!(await compass.isAvailable())) return 'noSensor';
  const { status } = await location.getPermission();
  if (status === 'granted') return null;
  // iOS reports the permission as denied while services are off.
  if (!(await location.isEnabled())) return 'servicesOff';
  return status === 'denied' ? 'permissionDenied' : 'permissionUndetermined';
}

/** Reports each change from `INITIAL_COMPASS_STATE` on. Never prompts for permission. */
export function watchCompass(
  services: CompassServices,
  listener: (state: CompassState) => void,
): Unsubscribe {
  let state = INITIAL_COMPASS_STATE;
  let isStopped = false;
  const subscriptions: Unsubscribe[] = [];
  const filter = createHeadingFilter((magneticHeadingDeg) => updateState({ magneticHeadingDeg }));
  const timer = setTimeout(() => reportProblem('noHeading'), FIRST_HEADING_TIMEOUT_MS);

  function updateState(changes: Partial<CompassState>): void {
    const nextState = { ...state, ...changes };
    if (isStopped || isEqual(nextState, state)) return;
    state = nextState;
    listener(state);
  }

  function reportProblem(problem: CompassProblem): void {
    clearTimeout(timer);
    updateState({ problem });
  }

  async function startSensors(): Promise<void> {
    const problem = await findProblem(services);
    if (problem !== null) return reportProblem(problem);
    if (isStopped) return;

    const unsubscribe = await services.compass.watchHeading((heading) => {
      clearTimeout(timer);
      updateState({ problem: null, isCalibrated: heading.isCalibrated });
      filter.addSample(heading.magneticHeadingDeg);
    });
    if (isStopped) return unsubscribe();
    subscriptions.push(unsubscribe);
    subscriptions.push(services.compass.watchIsFlat((isFlat) => updateState({ isFlat })));
  }

  startSensors().catch(() => reportProblem('noHeading'));

  return () => {
    isStopped = true;
    clearTimeout(timer);
    filter.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
