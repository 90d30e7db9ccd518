import type { Storefront } from "./types";

export const APP_STORE: Storefront = {
  name: "App Store",
  manageSubscriptionUrl: "https://apps.apple.com/account/subscriptions",
  termsUrl: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
};

export const GOOGLE_PLAY: Storefront = {
  name: "Google Play",
  manageSubscriptionUrl: "https://play.google.com/store/account/subscriptions",
  termsUrl: "https://play.google.com/about/play-terms/",
};
