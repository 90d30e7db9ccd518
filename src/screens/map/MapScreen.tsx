import { useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import {
  formatCoordinates,
  parseCoordinates,
  toCoordinateTexts,
  type Coordinates,
} from "@/domain/coordinates";
import { useAction } from "@/hooks/useAction";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import { MapFrame } from "./MapFrame";

export function MapScreen() {
  const { Map } = useAdapters().location;
  const insets = useSafeAreaInsets();
  const { latitude, longitude } = useLocalSearchParams();
  const coordinates = parseCoordinates({
    latitude: String(latitude),
    longitude: String(longitude),
  });
  const header = (
    <ScreenHeader
      leading="back"
      overline={coordinates ? formatCoordinates(coordinates) : undefined}
      title="Place"
    />
  );

  if (!coordinates || !Map) {
    return (
      <Screen header={header}>
        {coordinates ? (
          <ExternalMapLink coordinates={coordinates} />
        ) : (
          <EmptyState
            icon="map-outline"
            title="This place isn’t on the map"
            message="Go back and open it from its check-in."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      contentStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <MapFrame Map={Map} coordinates={coordinates} />
    </Screen>
  );
}

/** Only Android builds can lack a map, and Android's map apps open `geo:` URIs. */
function ExternalMapLink({ coordinates }: { coordinates: Coordinates }) {
  const { system } = useAdapters();
  const { latitude, longitude } = toCoordinateTexts(coordinates);
  const point = `${latitude},${longitude}`;
  const openMapApp = useAction(() => system.openUrl(`geo:${point}?q=${point}`));

  return (
    <EmptyState
      icon="location-outline"
      title={`${latitude}, ${longitude}`}
      message="The map isn’t available here, but your maps app can show this place."
      action={{ label: "Open in Maps", icon: "open-outline", onPress: openMapApp.run }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
});
