import { type RefObject, useEffect, useRef, useState } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { computeCorners, type MapRegion } from '@/lib/map/region';
import { computeFitMargin, type EdgeInsets } from '@/lib/map/viewport';

import { toGoogleRegion, toLatLng } from './googleCoordinates';

const WORLD_REGION: MapRegion = { center: { lat: 20, lng: 0 }, latSpanDeg: 100, lngSpanDeg: 100 };

interface CameraProps extends Pick<MapViewProps, 'initialRegion' | 'onMapReady' | 'onLayout'> {
  ref: RefObject<MapView | null>;
}

/** Returns the props that keep a map fitted to `region`, also when its size or `padding` changes. */
export function useGoogleCamera(region: MapRegion | null, padding: EdgeInsets): CameraProps {
  const mapRef = useRef<MapView>(null);
  const hasFitted = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => toGoogleRegion(region ?? WORLD_REGION));
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Android recreates the map with its previous camera whenever the tab is shown again.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    const edgePadding = computeFitMargin({ width, height }, padding);
    if (region === null || readyCount === 0 || edgePadding === null) return;
    mapRef.current?.fitToCoordinates(computeCorners(region).map(toLatLng), {
      edgePadding,
      animated: hasFitted.current && !isMotionReduced,
    });
    hasFitted.current = true;
  }, [height, isMotionReduced, padding, readyCount, region, width]);

  return {
    ref: mapRef,
    initialRegion,
    // Not `onMapLoaded`, which waits for tiles and never fires offline.
    onMapReady: () => setReadyCount((count) => count + 1),
    onLayout: (event) => setSize(event.nativeEvent.layout),
  };
}
