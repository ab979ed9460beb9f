/** Entry point of the browser preview: the phone's app and the real server, with fake devices. */
import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import noop from 'lodash/noop';

import { AppRoot } from '@/components/AppRoot';
import type { Services } from '@/context/services';
import { browserCompass, browserNetwork } from '@/dev/fakes/events';
import { browserLocation } from '@/dev/fakes/location';
import { FakeMapView } from '@/dev/fakes/map/FakeMapView';
import { browserClipboard, browserFiles, browserShare } from '@/dev/fakes/sharing';
import { browserTokenStore, createBrowserFileStorage } from '@/dev/fakes/storage';
import { createApiClient } from '@/lib/api/client';
import { createLinkNotifier } from '@/lib/api/linkNotifier';
import { getApiUrl } from '@/lib/device/apiUrl';
import { deviceAppState } from '@/lib/device/appState';
import { deviceStorage } from '@/lib/device/storage';

const baseUrl = getApiUrl();

const services: Services = {
  api: createApiClient({ baseUrl }),
  linkNotifier: createLinkNotifier({ baseUrl }),
  storage: deviceStorage,
  profileFiles: createBrowserFileStorage('profiles'),
  tokenStore: browserTokenStore,
  location: browserLocation,
  compass: browserCompass,
  network: browserNetwork,
  appState: deviceAppState,
  share: browserShare,
  clipboard: browserClipboard,
  files: browserFiles,
  haptics: { playFeedback: noop },
  keepAwake: { acquireLock: () => noop },
  // `/?noMapKey` previews a build without a Google Maps key.
  MapView: new URLSearchParams(window.location.search).has('noMapKey') ? null : FakeMapView,
};

registerRootComponent(() => <AppRoot services={services} />);
