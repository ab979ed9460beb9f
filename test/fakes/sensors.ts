import type { Compass, CompassHeading } from '@/lib/device/compass';
import type { LocationPermission, LocationService } from '@/lib/device/location';
import type { Coordinates } from '@/lib/geo/coordinates';
import { createEmitter } from '@/test/fakes/emitter';

export interface FakeLocationState {
  isEnabled: boolean;
  permissionStatus: LocationPermission['status'];
  /** The user's answer when prompted, which happens while the status is 'undetermined'. */
  promptResponse: 'granted' | 'denied';
  isApproximate: boolean;
  /** With null, no fix ever arrives. */
  position: Coordinates | null;
  accuracyM: number | null;
  fixDelayMs: number;
}

/** Change `state` at any time. Every method is a Jest mock function. */
export function createFakeLocation(overrides: Partial<FakeLocationState> = {}) {
  const state: FakeLocationState = {
    isEnabled: true,
    permissionStatus: 'undetermined',
    promptResponse: 'granted',
    isApproximate: false,
    position: { lat: 10.77652, lng: 106.70098 },
    accuracyM: 6,
    fixDelayMs: 0,
    ...overrides,
  };
  const getPermission = async () => ({
    status: state.permissionStatus,
    isApproximate: state.isApproximate,
  });

  const location = {
    isEnabled: jest.fn(async () => state.isEnabled),
    getPermission: jest.fn(getPermission),
    requestPermission: jest.fn(() => {
      if (state.permissionStatus === 'undetermined') state.permissionStatus = state.promptResponse;
      return getPermission();
    }),
    getCurrentFix: jest.fn(async () => {
      const { position, accuracyM, fixDelayMs } = state;
      if (position === null) return new Promise<never>(() => {});
      if (fixDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, fixDelayMs));
      return { position, accuracyM, timestampMs: Date.now() };
    }),
    openSettings: jest.fn(async () => {}),
  } satisfies LocationService;
  return { ...location, state };
}

export function createFakeCompass() {
  const headings = createEmitter<CompassHeading>();
  const flatStates = createEmitter<boolean>();

  const compass = {
    isAvailable: jest.fn(async (): Promise<boolean> => true),
    watchHeading: jest.fn(async (listener: (heading: CompassHeading) => void) =>
      headings.subscribe(listener),
    ),
    watchIsFlat: flatStates.subscribe,
  } satisfies Compass;
  return {
    ...compass,
    emitHeading: headings.emit,
    emitIsFlat: flatStates.emit,
    getListenerCount: () => headings.getListenerCount() + flatStates.getListenerCount(),
  };
}
