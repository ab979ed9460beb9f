import { router } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { useDraftPath } from '@/context/draft';
import type { MapLayer, MapViewProps } from '@/context/mapView';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { SiteId } from '@/lib/link/sites';

import { MapCard } from './MapCard';
import { MapControls } from './MapControls';
import { MapLayout } from './MapLayout';
import { MapLocationNotice } from './MapLocationNotice';
import { SatelliteStatusBar } from './SatelliteStatusBar';
import { useCriticalPointRequest } from './useCriticalPointRequest';
import { useDevicePosition } from './useDevicePosition';
import { useLandmarkActions } from './useLandmarkActions';
import { useLandmarkRequest } from './useLandmarkRequest';
import { useMapCamera } from './useMapCamera';
import { useMapLines } from './useMapLines';
import { useMapMarkers } from './useMapMarkers';
import { useMoveSite } from './useMoveSite';
import { useShowCriticalPointMenu } from './useShowCriticalPointMenu';
import { useShowPositionMenu } from './useShowPositionMenu';

/** The open link on a map, with its controls and card. */
export function LinkMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactElement {
  const [layer, setLayer] = useState<MapLayer>('satellite');
  const [hasDragged, setHasDragged] = useState(false);
  const path = useDraftPath();
  const landmarkRequest = useLandmarkRequest();
  const camera = useMapCamera(landmarkRequest?.siteId ?? null);
  const device = useDevicePosition(camera);
  const moveSite = useMoveSite();
  const { addLandmark, showLandmarkMenu } = useLandmarkActions();
  const showCriticalPointMenu = useShowCriticalPointMenu();
  useCriticalPointRequest(camera.centerOnPosition);

  function setSitePosition(siteId: SiteId, position: Coordinates): void {
    moveSite(siteId, position);
    camera.skipRefit();
  }

  function finishDrag(siteId: SiteId, position: Coordinates): void {
    setSitePosition(siteId, position);
    setHasDragged(true);
    router.navigate('/');
  }

  const showPositionMenu = useShowPositionMenu({
    onSetSite: setSitePosition,
    onAddLandmark: addLandmark,
  });

  function selectPosition(position: Coordinates): void {
    if (landmarkRequest === null) showPositionMenu(position);
    else addLandmark(landmarkRequest.siteId, position, landmarkRequest.returnToAlign);
  }

  const lines = useMapLines(layer);
  const markers = useMapMarkers({
    onSiteDragEnd: finishDrag,
    onLandmarkPress: showLandmarkMenu,
    onCriticalPointPress: showCriticalPointMenu,
  });
  const hasSite = camera.fitToLink !== null;
  // On a small phone, a notice above the card would leave no room for a link.
  const showsCard = device.failure === null || path === null;

  return (
    <MapLayout
      header={
        <MapControls
          layer={layer}
          showsDragHint={hasSite && !hasDragged && landmarkRequest === null}
          isLocating={device.isLocating}
          onLayerChange={setLayer}
          onShowPosition={device.showPosition}
          onFitToLink={camera.fitToLink}
        />
      }
      footer={
        <>
          {device.failure && (
            <MapLocationNotice failure={device.failure} onDismiss={device.dismissFailure} />
          )}
          {showsCard && <MapCard landmarkRequest={landmarkRequest} />}
        </>
      }
    >
      {(padding) => (
        <>
          <MapView
            layer={layer}
            region={camera.region}
            padding={padding}
            markers={markers}
            lines={lines}
            showsDevicePosition={device.isVisible}
            onLongPress={selectPosition}
            onCameraGesture={camera.clearRegion}
          />
          {layer === 'satellite' && <SatelliteStatusBar />}
        </>
      )}
    </MapLayout>
  );
}
