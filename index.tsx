// Hermes lacks `crypto.getRandomValues`, which uuid needs, so this import comes first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { GoogleMapView } from '@/components/map/GoogleMapView';
import { hasGoogleMapsKey } from '@/components/map/hasGoogleMapsKey';
import type { Services } from '@/context/services';
import { createApiClient } from '@/lib/api/client';
import { createLinkNotifier } from '@/lib/api/linkNotifier';
import { getApiUrl } from '@/lib/device/apiUrl';
import { deviceAppState } from '@/lib/device/appState';
import { deviceClipboard } from '@/lib/device/clipboard';
import { deviceCompass } from '@/lib/device/compass';
import { deviceFiles } from '@/lib/device/files';
import { createDeviceFileStorage } from '@/lib/device/fileStorage';
import { deviceHaptics } from '@/lib/device/haptics';
import { deviceKeepAwake } from '@/lib/device/keepAwake';
import { deviceLocation } from '@/lib/device/location';
import { deviceNetwork } from '@/lib/device/network';
import { deviceShare } from '@/lib/device/share';
import { deviceStorage } from '@/lib/device/storage';
import { deviceTokenStore } from '@/lib/device/tokenStore';

const baseUrl = getApiUrl();

const services: Services = {
  api: createApiClient({ baseUrl }),
  linkNotifier: createLinkNotifier({ baseUrl }),
  storage: deviceStorage,
  profileFiles: createDeviceFileStorage('profiles'),
  tokenStore: deviceTokenStore,
  location: deviceLocation,
  compass: deviceCompass,
  network: deviceNetwork,
  appState: deviceAppState,
  share: deviceShare,
  clipboard: deviceClipboard,
  files: deviceFiles,
  haptics: deviceHaptics,
  keepAwake: deviceKeepAwake,
  MapView: hasGoogleMapsKey() ? GoogleMapView : null,
};

registerRootComponent(() => <AppRoot services={services} />);
