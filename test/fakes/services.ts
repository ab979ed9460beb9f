import { jest } from '@jest/globals';

import { GoogleMapView } from '@/components/map/GoogleMapView';
import type { Services } from '@/context/services';
import type { ClipboardService } from '@/lib/device/clipboard';
import type { FileService } from '@/lib/device/files';
import type { Haptics } from '@/lib/device/haptics';
import type { ShareService } from '@/lib/device/share';
import type { Coordinates } from '@/lib/geo/coordinates';
import { createFakeApi } from '@/test/fakeApi';
import { createFakeAppState, createFakeNetwork } from '@/test/fakes/monitors';
import {
  createFakeCompass,
  createFakeLocation,
  type FakeLocationState,
} from '@/test/fakes/sensors';
import {
  createFakeFileStorage,
  createFakeStorage,
  createFakeTokenStore,
} from '@/test/fakes/storage';

function createFakeFiles() {
  return {
    pickFile: jest.fn<FileService['pickFile']>(async () => null),
    shareFile: jest.fn<FileService['shareFile']>(async () => {}),
    sharePdf: jest.fn<FileService['sharePdf']>(async () => {}),
  };
}

function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    acquireLock: () => {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
    getLockCount: () => lockCount,
  };
}

/** One device. Pass `createFakeApi(otherDevice.api.server)` to share a server between two. */
export function createFakeServices(api = createFakeApi()) {
  const services = {
    api,
    linkNotifier: api.linkNotifier,
    storage: createFakeStorage(),
    profileFiles: createFakeFileStorage(),
    tokenStore: createFakeTokenStore(),
    location: createFakeLocation(),
    compass: createFakeCompass(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    share: { shareText: jest.fn<ShareService['shareText']>(async () => {}) },
    clipboard: { readText: jest.fn<ClipboardService['readText']>(async () => '') },
    files: createFakeFiles(),
    haptics: { playFeedback: jest.fn<Haptics['playFeedback']>() },
    keepAwake: createFakeKeepAwake(),
    MapView: GoogleMapView as Services['MapView'],
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createOfflineServices() {
  const services = createFakeServices();
  services.api.setOnline(false);
  return services;
}

/** Location permission is already granted. */
export function createServicesWithLocation(state?: Partial<FakeLocationState>) {
  const location = createFakeLocation({ permissionStatus: 'granted', ...state });
  return { ...createFakeServices(), location };
}

/** `computeElevationM` returns null for a gap in the terrain data. */
export function createServicesWithTerrain(
  computeElevationM: (position: Coordinates) => number | null,
) {
  const services = createFakeServices();
  services.api.server.terrain.computeElevationM = computeElevationM;
  return services;
}
