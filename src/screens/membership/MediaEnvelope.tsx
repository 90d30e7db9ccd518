import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Envelope } from "@/components/Envelope";
import type { IconName } from "@/components/Icon";
import { useTheme } from "@/theme/ThemeProvider";
import { ENVELOPE_PALETTES, MOOD_COLORS, RADII, STATIONERY_COLORS } from "@/theme/tokens";

const TILES: { icon: IconName; style: ViewStyle }[] = [
  {
    icon: "mic",
    style: {
      left: 8,
      top: 18,
      backgroundColor: ENVELOPE_PALETTES.mood.flap,
      transform: [{ rotate: "-14deg" }],
    },
  },
  {
    icon: "videocam",
    style: {
      right: 14,
      top: 2,
      backgroundColor: ENVELOPE_PALETTES.date.flap,
      transform: [{ rotate: "12deg" }],
    },
  },
  {
    icon: "document-text",
    style: {
      right: 0,
      top: 56,
      backgroundColor: MOOD_COLORS.calm,
      transform: [{ rotate: "-7deg" }],
    },
  },
];

/** The illustration of an envelope with a recording, a video and a file around it. */
export function MediaEnvelope() {
  const { shadows } = useTheme();

  return (
    <View aria-hidden style={styles.illustration}>
      <Envelope kind="event" state="unlocked" width={116} />
      {TILES.map(({ icon, style }) => (
        <View key={icon} style={[styles.tile, { boxShadow: shadows.control }, style]}>
          <Ionicons name={icon} size={20} color={STATIONERY_COLORS.text} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 212, alignItems: "center" },
  tile: {
    position: "absolute",
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
