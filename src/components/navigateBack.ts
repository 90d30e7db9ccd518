import { router } from "expo-router";

/** Goes to the previous screen, or to Home when there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
