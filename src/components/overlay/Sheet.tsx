import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { OpaqueSurface } from "../Surface";
import { Overlay } from "./Overlay";
import { useOverlayProgress } from "./OverlayLayer";
import { Scrim } from "./Scrim";

const SLIDE_DISTANCE = 160;

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet with a "Close" button. Its content scrolls and stays above the keyboard. */
export function Sheet({ visible, ...panelProps }: SheetProps) {
  return (
    <Overlay visible={visible} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ onClose, title, footer, children }: Omit<SheetProps, "visible">) {
  const { colors, shadows, isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isReduceMotionEnabled ? 0 : (1 - progress.value) * SLIDE_DISTANCE }],
  }));
  const panelStyle = {
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.sm,
    backgroundColor: colors.sheet,
    boxShadow: shadows.overlay,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Scrim onPress={onClose} />
      <Animated.View role="dialog" style={[styles.panel, panelStyle, slideStyle]}>
        <OpaqueSurface>
          <View style={styles.header}>
            <AppText variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close-outline" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </OpaqueSurface>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
