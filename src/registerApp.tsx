import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import type { Adapters } from "@/platform/adapters";
import { AppProviders } from "@/shell/AppProviders";

const routes = require.context("./app");

/** Starts the app on `adapters`. `accessory` is rendered above the screens, inside the providers. */
export function registerApp(adapters: Adapters, accessory?: ReactNode): void {
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <AppProviders adapters={adapters}>
        <ExpoRoot context={routes} />
        {accessory}
      </AppProviders>
    );
  });
}
