import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Config from 'react-native-config';
import MapView, { Marker } from 'react-native-maps';
import { colors } from '../../theme';
import type { BranchMapProps } from '../types';
import { calculateMapRegion } from './calculateMapRegion';

/** iOS uses Apple Maps, which needs no key. On Android, a map without a key crashes the app. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}

export function BranchMap({
  markers,
  selectedId,
  onSelect,
}: BranchMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const region = calculateMapRegion(markers);
  const selectedMarker = markers.find(marker => marker.id === selectedId);
  const latitude = selectedMarker?.lat;
  const longitude = selectedMarker?.lng;

  useEffect(() => {
    if (latitude !== undefined && longitude !== undefined) {
      mapRef.current?.animateCamera({ center: { latitude, longitude } });
    }
  }, [latitude, longitude]);

  return (
    <MapView
      // MapView reads initialRegion only on mount.
      key={JSON.stringify(region)}
      ref={mapRef}
      style={styles.map}
      initialRegion={region}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle="light"
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.title}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          pinColor={marker.id === selectedId ? colors.info : colors.primary}
          title={marker.title}
          onPress={() => onSelect(marker.id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
