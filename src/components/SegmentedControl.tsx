import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { SIZES, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { useIsOpaqueSurface } from "./Surface";

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among two to four options. Each segment has the radio role. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, shadows } = useTheme();
  const isLargeText = useIsLargeText();
  const trackStyle = {
    backgroundColor: useIsOpaqueSurface() ? colors.fill : colors.segmentTrack,
    borderColor: colors.cardBorder,
  };
  const selectedStyle = { backgroundColor: colors.sheet, boxShadow: shadows.control };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, trackStyle]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textPrimary" : "textOnControl";
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              {option.icon && !isLargeText && <Icon name={option.icon} size={16} color={color} />}
              <AppText
                variant="bodyStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: SIZES.touchTarget / 2 + 1, borderWidth: 1 },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.xs,
    borderRadius: 19,
  },
  label: { flexShrink: 1 },
});
