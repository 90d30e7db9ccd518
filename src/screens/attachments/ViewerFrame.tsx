import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { COLORS, SPACING } from "@/theme/tokens";

interface ViewerFrameProps {
  title: string;
  onClose: () => void;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the full-screen photo and video viewers. It is dark in both color schemes. */
export function ViewerFrame({ title, onClose, headerActions, footer, children }: ViewerFrameProps) {
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <View
        role="dialog"
        style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={[styles.bar, styles.header]}>
          <IconButton icon="close-outline" label="Close" onPress={onClose} />
          <AppText
            variant="button"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            aria-live="polite"
            style={styles.title}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
        <View style={styles.content}>{children}</View>
        {footer ? <View style={styles.bar}>{footer}</View> : null}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS.dark.background },
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1, marginStart: SPACING.xs },
  content: { flex: 1, overflow: "hidden" },
});
