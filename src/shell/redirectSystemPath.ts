import { waitUntilContentVisible } from "@/state/contentVisibility";

/** Holds a deep link until the app is unlocked. At a cold start the router itself mounts later. */
export function redirectSystemPath(link: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  return link.initial ? link.path : waitUntilContentVisible().then(() => link.path);
}
