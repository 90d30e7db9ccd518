import { Platform } from "react-native";

import { getStoreBillingModule } from "./nativeModule";
import { createStoreBilling } from "./storeBilling";
import { APP_STORE, GOOGLE_PLAY } from "./storefronts";
import type { BillingAdapters } from "./types";

export function createBillingAdapters(): BillingAdapters {
  const storefront = Platform.OS === "ios" ? APP_STORE : GOOGLE_PLAY;
  return { billing: createStoreBilling(getStoreBillingModule, storefront) };
}
