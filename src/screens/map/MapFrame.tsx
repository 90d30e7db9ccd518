import { Suspense, type ComponentType } from "react";
import { StyleSheet, View } from "react-native";

import { LoadingState } from "@/components/LoadingState";
import type { LocationMapProps } from "@/platform/location/types";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

interface MapFrameProps extends Omit<LocationMapProps, "colorScheme"> {
  Map: ComponentType<LocationMapProps>;
}

/** Fills the remaining height with the map, in a rounded frame. */
export function MapFrame({ Map, ...mapProps }: MapFrameProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.cardBorder }]}>
      <Suspense fallback={<LoadingState message="Loading the map" />}>
        <Map {...mapProps} colorScheme={colorScheme} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADII.card, borderWidth: 1, overflow: "hidden" },
});
