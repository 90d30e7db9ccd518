import { StyleSheet, Text, View } from "react-native";

import { type MoodKey, MOODS } from "@/domain/moods";
import { MOOD_COLORS } from "@/theme/tokens";

/** The alpha channel appended to a mood's hex colour: 45%. */
const TINT_ALPHA = "73";

interface MoodTileProps {
  mood: MoodKey;
  size?: number;
  /** Uses the mood's full colour instead of its tint. */
  isSelected?: boolean;
}

/** A mood's emoji on its colour. It is decorative: name the mood in adjacent text or a label. */
export function MoodTile({ mood, size = 40, isSelected = false }: MoodTileProps) {
  const backgroundColor = isSelected ? MOOD_COLORS[mood] : `${MOOD_COLORS[mood]}${TINT_ALPHA}`;

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Text allowFontScaling={false} style={{ fontSize: size / 2 }}>
        {MOODS[mood].emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
