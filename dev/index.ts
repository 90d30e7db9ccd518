import "@expo/metro-runtime";

import { createElement } from "react";
import { Platform } from "react-native";

import type { Adapters } from "@/platform/adapters";
import { registerApp } from "@/registerApp";

import { createDevBillingAdapters } from "./billing";
import { devClock } from "./devClock";
import { DevPanel } from "./panel/DevPanel";

// Several device modules throw when a browser evaluates them, so each set is required lazily.
function createPlatformAdapters(): Omit<Adapters, keyof typeof devAdapters> {
  if (Platform.OS === "web") {
    const browser: typeof import("./browser/adapters") = require("./browser/adapters");
    return browser.createBrowserAdapters();
  }
  const device: typeof import("@/platform/deviceAdapters") = require("@/platform/deviceAdapters");
  return device.createDeviceAdapters();
}

const devAdapters = { clock: devClock, ...createDevBillingAdapters() };

registerApp({ ...createPlatformAdapters(), ...devAdapters }, createElement(DevPanel));
