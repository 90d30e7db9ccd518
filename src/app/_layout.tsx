export { RootLayout as default } from "@/shell/RootLayout";

/** A deep link or a notification opens above Home, so Back has a destination. */
export const unstable_settings = { anchor: "(drawer)" };
