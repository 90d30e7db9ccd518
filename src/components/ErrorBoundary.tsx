import { Component, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import { Backdrop } from "./Backdrop";
import { ErrorState } from "./ErrorState";

/** Replaces a subtree that threw while rendering. React logs the error; a retry remounts it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    // `Screen` is not used here because it needs providers that may be inside the failed subtree.
    return (
      <View style={styles.screen}>
        <Backdrop />
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorState
            title="Something went wrong"
            message="Everything you saved is still on this phone."
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScrollView>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingVertical: 64 },
});
