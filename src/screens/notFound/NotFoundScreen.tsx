import { router } from "expo-router";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <EmptyState
        icon="compass-outline"
        title="There’s nothing here"
        message="That link doesn’t lead anywhere in Dear Later."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
