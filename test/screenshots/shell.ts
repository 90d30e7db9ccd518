import type { Scene } from "./scene";

export const shellScenes: Scene[] = [
  {
    name: "drawer",
    prepare: ({ page }) => page.getByRole("button", { name: "Open menu" }).click(),
  },
  { name: "not-found", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/unknown") },
];
