import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "../AppText";
import { OpaqueSurface } from "../Surface";
import { Overlay } from "./Overlay";
import { useOverlayProgress } from "./OverlayLayer";

interface DialogPanelProps {
  title: string;
  message?: string | undefined;
  /** Buttons, stacked below the scrolling content. */
  actions?: ReactNode;
  children?: ReactNode;
}

interface DialogProps extends DialogPanelProps {
  visible: boolean;
  onClose: () => void;
}

/** A centred panel. For a question with two answers, use `useConfirm`. */
export function Dialog({ visible, onClose, ...panelProps }: DialogProps) {
  return (
    <Overlay visible={visible} onClose={onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

export function DialogPanel({ title, message, actions, children }: DialogPanelProps) {
  const { colors, shadows, isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isReduceMotionEnabled ? 1 : 0.94 + 0.06 * progress.value }],
  }));
  const panelStyle = {
    marginTop: insets.top + SPACING.md,
    marginBottom: insets.bottom + SPACING.md,
    backgroundColor: colors.sheet,
    borderColor: colors.cardBorder,
    boxShadow: shadows.overlay,
  };

  // The scrim does not dismiss: the second tap of a double tap on the opener would land on it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { backgroundColor: colors.scrim }]}
    >
      <Animated.View role="alertdialog" style={[styles.panel, panelStyle, scaleStyle]}>
        <OpaqueSurface>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="headline">{title}</AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </OpaqueSurface>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.screen,
  },
  panel: { flexShrink: 1, width: "100%", maxWidth: 380, borderRadius: RADII.sheet, borderWidth: 1 },
  content: { gap: SPACING.md, padding: 22 },
  actions: { gap: SPACING.sm, paddingHorizontal: 22, paddingBottom: 22 },
});
