import { type ComponentType, createContext, type PropsWithChildren, type ReactNode } from 'react';

import type { MapViewProps } from '@/context/mapView';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { ApiClient } from '@/lib/api/client';
import type { LinkNotifier } from '@/lib/api/linkNotifier';
import type { AppStateMonitor } from '@/lib/device/appState';
import type { ClipboardService } from '@/lib/device/clipboard';
import type { Compass } from '@/lib/device/compass';
import type { FileService } from '@/lib/device/files';
import type { Haptics } from '@/lib/device/haptics';
import type { KeepAwake } from '@/lib/device/keepAwake';
import type { LocationService } from '@/lib/device/location';
import type { NetworkMonitor } from '@/lib/device/network';
import type { ShareService } from '@/lib/device/share';
import type { TokenStore } from '@/lib/device/tokenStore';
import type { FileStorage } from '@/lib/storage/fileStorage';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** Everything that the app needs from the server and the device. The entry point supplies it. */
export interface Services {
  api: ApiClient;
  linkNotifier: LinkNotifier;
  storage: KeyValueStorage;
  profileFiles: FileStorage;
  tokenStore: TokenStore;
  location: LocationService;
  compass: Compass;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  share: ShareService;
  clipboard: ClipboardService;
  files: FileService;
  haptics: Haptics;
  keepAwake: KeepAwake;
  /** Null in a build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
