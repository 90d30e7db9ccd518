import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MOOD_KEYS, type MoodKey, MOODS } from "@/domain/moods";
import { useTheme } from "@/theme/ThemeProvider";
import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { AppText } from "./AppText";
import { MoodTile } from "./MoodTile";
import { PressableScale } from "./PressableScale";

const RING_INSET = 4;

interface MoodPickerProps {
  value: MoodKey | null;
  onChange: (mood: MoodKey) => void;
  /** The accessibility label of the group. */
  label?: string;
}

/** A radio group of every mood. Each radio is labelled with the mood's name. */
export function MoodPicker({ value, onChange, label = "Mood" }: MoodPickerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const tileSize = useWindowDimensions().width < COMPACT_WIDTH ? 50 : 62;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {MOOD_KEYS.map((mood) => {
        const isSelected = mood === value;
        const ringStyle = {
          borderRadius: tileSize / 3 + RING_INSET,
          borderColor: isSelected ? colors.primary : "transparent",
        };
        return (
          <PressableScale
            key={mood}
            role="radio"
            label={MOODS[mood].name}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(mood)}
            style={[styles.option, isLargeText && styles.wideOption]}
          >
            <View style={[styles.ring, ringStyle]}>
              <MoodTile mood={mood} size={tileSize} isSelected={isSelected} />
            </View>
            <AppText
              variant={isSelected ? "captionStrong" : "caption"}
              color={isSelected ? "textPrimary" : "textSecondary"}
            >
              {MOODS[mood].name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: SPACING.sm },
  option: { minWidth: "24.9%", alignItems: "center", gap: 2 },
  wideOption: { minWidth: "49%" },
  ring: { padding: RING_INSET / 2, borderWidth: RING_INSET / 2 },
});
