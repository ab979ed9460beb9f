import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapLine, MapMarker, MapViewProps } from '@/context/mapView';
import { useThemeScheme } from '@/context/theme';
import type { Coordinates } from '@/lib/geo/coordinates';

import { toCoordinates, toLatLng } from './googleCoordinates';
import { ROAD_MAP_STYLES } from './googleMapStyles';
import { useGoogleCamera } from './useGoogleCamera';

/**
 * Hidden children stay mounted at this position, because adding and removing them has crashed the
 * New Architecture (react-native-maps issue 5521), and iOS ignores an empty polyline.
 */
const HIDDEN_POSITION: Coordinates = { lat: -85, lng: 0 };

function GoogleLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  return (
    <Polyline
      geodesic
      coordinates={(line.endpoints ?? [HIDDEN_POSITION, HIDDEN_POSITION]).map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.endpoints ? line.width : 0}
      zIndex={zIndex}
    />
  );
}

interface GoogleMarkerProps {
  marker: MapMarker;
  zIndex: number;
  onDraggingChange: (isDragging: boolean) => void;
}

function GoogleMarker({ marker, zIndex, onDraggingChange }: GoogleMarkerProps): ReactElement {
  const { position, accessibilityLabel, size, anchor, content, onPress, onDragEnd } = marker;
  const isVisible = position !== null;
  return (
    <Marker
      // Android clips the bitmap of a marker that stops tracking.
      tracksViewChanges
      identifier={marker.id}
      accessibilityLabel={isVisible ? accessibilityLabel : undefined}
      coordinate={toLatLng(position ?? HIDDEN_POSITION)}
      anchor={anchor}
      zIndex={zIndex}
      opacity={isVisible ? 1 : 0}
      draggable={isVisible && onDragEnd !== undefined}
      onPress={isVisible ? onPress : undefined}
      onDragStart={() => onDraggingChange(true)}
      onDragEnd={(event) => {
        onDraggingChange(false);
        onDragEnd?.(toCoordinates(event.nativeEvent.coordinate));
      }}
    >
      <View collapsable={false} style={size}>
        {isVisible && content}
      </View>
    </Marker>
  );
}

/** The phone's base map. Mount it only if `hasGoogleMapsKey()`. */
export function GoogleMapView({
  layer,
  region,
  padding,
  markers,
  lines,
  showsDevicePosition,
  onLongPress,
  onCameraGesture,
}: MapViewProps): ReactElement {
  const scheme = useThemeScheme();
  const cameraProps = useGoogleCamera(region, padding);
  const isDragging = useRef(false);

  function setIsDragging(value: boolean): void {
    isDragging.current = value;
  }

  return (
    <MapView
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel="Map of the link"
      style={StyleSheet.absoluteFill}
      mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      customMapStyle={ROAD_MAP_STYLES[layer === 'road' ? scheme : 'light']}
      mapPadding={padding}
      showsUserLocation={showsDevicePosition}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // North stays up, so that the line's direction on screen is its azimuth.
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onCameraGesture();
      }}
      onLongPress={(event) => {
        // On iOS, the long press that lifts a marker can reach the map too.
        if (!isDragging.current) onLongPress(toCoordinates(event.nativeEvent.coordinate));
      }}
    >
      {lines.map((line, index) => (
        <GoogleLine key={line.id} line={line} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          zIndex={lines.length + index}
          onDraggingChange={setIsDragging}
        />
      ))}
    </MapView>
  );
}
