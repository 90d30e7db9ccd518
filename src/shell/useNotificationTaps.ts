import { router, type Href } from "expo-router";
import { useEffect } from "react";

import type { NotificationTarget } from "@/domain/notificationPlan";
import { useServiceContext } from "@/hooks/useServiceContext";
import { unlockDueLetters } from "@/services/letters/unlockLetters";
import { waitUntilContentVisible } from "@/state/contentVisibility";

function getTargetRoute(target: NotificationTarget): Href {
  switch (target.screen) {
    case "letter":
      return { pathname: "/letter/[id]", params: { id: target.letterId } };
    case "review":
      return "/review";
    case "checkIn":
      return "/check-in";
  }
}

/** Opens the target of each tapped notification, once the app lock allows it. */
export function useNotificationTaps(): void {
  const context = useServiceContext();

  useEffect(
    () =>
      context.notifications.subscribeToTaps(async (target) => {
        await waitUntilContentVisible();
        // The tap can arrive before the foreground event that would unlock its letter.
        await unlockDueLetters(context).catch(console.error);
        router.push(getTargetRoute(target));
      }),
    [context],
  );
}
