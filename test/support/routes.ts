/** One URL per route file in src/app/. `letterId` names a letter in any state. */
export function getRouteUrls(letterId: string): Record<string, string> {
  return {
    "(drawer)/index.tsx": "/",
    "(drawer)/letters.tsx": "/letters",
    "(drawer)/review.tsx": "/review",
    "(drawer)/calendar.tsx": "/calendar",
    "(drawer)/timeline.tsx": "/timeline",
    "(drawer)/backup.tsx": "/backup",
    "(drawer)/membership.tsx": "/membership",
    "(drawer)/settings.tsx": "/settings",
    "+not-found.tsx": "/unknown",
    "check-in.tsx": "/check-in",
    "compose.tsx": "/compose",
    "import.tsx": "/import",
    "letter/[id].tsx": `/letter/${letterId}`,
    "map.tsx": "/map?latitude=52.37&longitude=4.9",
    "privacy.tsx": "/privacy",
    "search.tsx": "/search",
    "subscribe.tsx": "/subscribe",
  };
}
