import { useNavigation } from "expo-router";
import { DrawerActions } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COMPACT_WIDTH, SIZES, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import type { PressHandler } from "./usePressGuard";

const LEADING_BUTTONS = {
  menu: { icon: "menu-outline", label: "Open menu" },
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close-outline", label: "Close" },
} as const;

/** The header does not scroll and shares its row with buttons, so its text scales less. */
const MAX_FONT_SCALES = {
  regular: { overline: 1.4, title: 1.2 },
  compact: { overline: 1.15, title: 1 },
};

interface ScreenHeaderProps {
  /** Centred when there is no `title`. */
  overline?: string | undefined;
  title?: string | undefined;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Replaces the default action: "menu" opens the drawer, "back" and "close" go back. */
  onLeadingPress?: PressHandler | undefined;
  /** A count on the leading button. */
  leadingBadge?: number | undefined;
  trailing?: ReactNode;
}

export function ScreenHeader({
  overline,
  title,
  leading,
  onLeadingPress,
  leadingBadge,
  trailing,
}: ScreenHeaderProps) {
  const isCentered = title === undefined;
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const maxFontScales = MAX_FONT_SCALES[isCompact ? "compact" : "regular"];

  return (
    <View style={styles.header}>
      {leading && <LeadingButton type={leading} badge={leadingBadge} onPress={onLeadingPress} />}
      <View style={styles.titles}>
        {overline ? (
          <AppText
            variant="overline"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.overline}
            style={isCentered && styles.centeredText}
          >
            {overline}
          </AppText>
        ) : null}
        {title ? (
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {(trailing || isCentered) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface LeadingButtonProps {
  type: keyof typeof LEADING_BUTTONS;
  badge: number | undefined;
  onPress: PressHandler | undefined;
}

function LeadingButton({ type, badge, onPress }: LeadingButtonProps) {
  const navigation = useNavigation();

  function performDefaultAction() {
    if (type === "menu") navigation.dispatch(DrawerActions.openDrawer());
    else navigateBack();
  }

  return (
    <IconButton
      {...LEADING_BUTTONS[type]}
      badge={badge}
      onPress={onPress ?? performDefaultAction}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  centeredText: { textAlign: "center" },
  trailing: {
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
