import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import type { PressHandler } from "@/components/usePressGuard";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

interface AddTileProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  caption?: string;
  isLocked?: boolean;
  disabled: boolean;
  onPress: PressHandler;
}

export function AddTile({
  icon,
  label,
  caption,
  isLocked = false,
  ...pressableProps
}: AddTileProps) {
  const { colors, shadows } = useTheme();

  return (
    <PressableScale
      {...pressableProps}
      role="button"
      label={isLocked ? `${label}, members only` : label}
      style={[
        styles.tile,
        { backgroundColor: colors.card, borderColor: colors.cardBorder, boxShadow: shadows.card },
      ]}
    >
      <Icon name={icon} size={22} />
      {caption ? (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {caption}
        </AppText>
      ) : null}
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="textSecondary" />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  lock: { position: "absolute", top: 6, right: 6 },
});
