import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { Backdrop } from "./Backdrop";

interface ScreenProps {
  header?: ReactNode;
  /** Laid out below the content, so it never hides the last row, and above the keyboard. */
  footer?: ReactNode;
  /**
   * When true (the default), `children` scroll, with the screen padding and the card gap.
   * When false, they fill the remaining height with no padding: use it for a `PagedList`.
   */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

type BodyProps = Pick<ScreenProps, "footer" | "contentStyle" | "children">;

/** The scaffold of every screen: backdrop, safe areas, header, content and footer. */
export function Screen({ header, isScrollable = true, ...bodyProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.fill}>
      <Backdrop />
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? <ScrollingBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
      </View>
    </View>
  );
}

function ScrollingBody({ footer, contentStyle, children }: BodyProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={heightAboveKeyboard + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: footer ? SPACING.lg : insets.bottom + SPACING.xl },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          // Above the keyboard the footer overlaps the content, so it needs an opaque fill.
          style={isKeyboardVisible && { backgroundColor: colors.sheet }}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ footer, contentStyle, children }: BodyProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.fill}
    >
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
