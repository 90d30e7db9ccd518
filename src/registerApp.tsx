import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

const routes = require.context("./app");

export function registerApp(): void {
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
