import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

function setStoreState({ page }: PreviewPage, state: object): Promise<unknown> {
  return page.evaluate(`Object.assign(devBilling.state, ${JSON.stringify(state)})`);
}

async function startPurchase(
  preview: PreviewPage,
  mode: string,
  route = "/membership",
): Promise<void> {
  await preview.openRoute(route);
  const button = preview.page.getByRole("button", { name: /^Subscribe/ });
  await button.waitFor();
  await setStoreState(preview, { mode });
  await button.click();
}

async function becomeMember(preview: PreviewPage, route?: string): Promise<void> {
  await startPurchase(preview, "succeed", route);
  await preview.page.getByText("You’re a member").waitFor();
}

async function openWithStoreState(preview: PreviewPage, state: object): Promise<void> {
  await setStoreState(preview, state);
  await preview.openRoute("/membership");
}

/** The slow mode would resolve between two captures, so this call never resolves. */
async function openWithStalledCall({ page }: PreviewPage, methodName: string): Promise<void> {
  await page.evaluate(`void (devBilling.${methodName} = () => new Promise(() => {}))`);
  await page.getByRole("button", { name: /Open menu/ }).click();
  await page.getByRole("link", { name: "Membership" }).click();
}

const SCENES: Record<string, Scene["prepare"]> = {
  membership: (preview) => preview.openRoute("/membership"),
  "membership-links": async (preview) => {
    await preview.openRoute("/membership");
    await preview.page.getByRole("button", { name: "Terms of use" }).scrollIntoViewIfNeeded();
  },
  "membership-loading": (preview) => openWithStalledCall(preview, "getProducts"),
  "membership-unreachable": (preview) => openWithStoreState(preview, { mode: "unreachable" }),
  "membership-no-products": (preview) => openWithStoreState(preview, { products: [] }),
  "membership-purchasing": async (preview) => {
    await openWithStalledCall(preview, "purchase");
    await preview.page.getByRole("button", { name: /^Subscribe/ }).click();
  },
  "membership-pending": (preview) => startPurchase(preview, "pending"),
  "membership-refused": (preview) => startPurchase(preview, "refuse"),
  "membership-member": (preview) => becomeMember(preview, "/subscribe"),
  "membership-offline-grace": async (preview) => {
    await becomeMember(preview);
    await preview.advanceDays(367);
    await openWithStoreState(preview, { mode: "unreachable" });
  },
  "membership-unconfirmed": async (preview) => {
    await becomeMember(preview);
    await setStoreState(preview, { mode: "unreachable" });
    await preview.advanceDays(370);
    await preview.openRoute("/membership");
  },
  "membership-lapsed": async (preview) => {
    await becomeMember(preview);
    await preview.page.evaluate("devBilling.endSubscription()");
  },
};

export const membershipScenes: Scene[] = Object.entries(SCENES).map(([name, prepare]) => ({
  name,
  hasSampleData: false,
  prepare,
}));
