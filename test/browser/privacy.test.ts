import { getRouteUrls } from "../support/routes";
import { getButton } from "./support/composePage";
import { openPreview } from "./support/openPreview";

test("visiting every screen and saving a check-in makes no request beyond localhost", async () => {
  const { page, openRoute, loadSampleData, errors, remoteRequestUrls } = await openPreview();
  await loadSampleData();

  await getButton(page, "Check in").click();
  await page.getByRole("radio", { name: "Calm" }).click();
  await getButton(page, "Save").click();
  await page.getByText("You feel calm today").waitFor();
  for (const url of Object.values(getRouteUrls("missing"))) {
    await openRoute(url);
    await page.getByRole("button").first().waitFor();
  }

  expect(remoteRequestUrls).toEqual([]);
  expect(errors).toEqual([]);
});
