import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, type Region } from "react-native-maps";

import type { Coordinates } from "@/domain/coordinates";

import type { LocationMapProps } from "./types";

const WORLD_REGION = { latitude: 25, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };
const STREET_SPAN = { latitudeDelta: 0.02, longitudeDelta: 0.02 };
const CITY_SPAN = { latitudeDelta: 0.1, longitudeDelta: 0.1 };

function getInitialRegion({ coordinates, initialCenter }: LocationMapProps): Region {
  if (coordinates) return { ...coordinates, ...STREET_SPAN };
  return initialCenter ? { ...initialCenter, ...CITY_SPAN } : WORLD_REGION;
}

export function DeviceMap(props: LocationMapProps) {
  const { coordinates, colorScheme, onPick } = props;
  const [initialRegion] = useState(() => getInitialRegion(props));
  const mapRef = useRef<MapView>(null);
  const isReady = useRef(false);
  const latitude = coordinates?.latitude;
  const longitude = coordinates?.longitude;

  useEffect(() => {
    if (!isReady.current || latitude === undefined || longitude === undefined) return;
    mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  function handlePress(event: { nativeEvent: { coordinate: Coordinates } }): void {
    onPick?.(event.nativeEvent.coordinate);
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      onMapReady={() => {
        isReady.current = true;
      }}
      onPress={handlePress}
      // Google Maps reports a tap on a point of interest here instead of through onPress.
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {coordinates && <Marker coordinate={coordinates} />}
    </MapView>
  );
}
