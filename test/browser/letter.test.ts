import type { Page } from "playwright-core";

import { getBodyEditor, getButton, pasteData, toggleFormat } from "./support/composePage";
import { openPreview } from "./support/openPreview";

async function openCompose(page: Page, title: string): Promise<void> {
  await getButton(page, "Write letter").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await getBodyEditor(page).click();
}

async function attachPhoto(page: Page): Promise<void> {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 90 } });
  await getButton(page, "Add photo").click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose from library").click(),
  ]);
  await fileChooser.setFiles({ name: "river.png", mimeType: "image/png", buffer });
  await getButton(page, "View photo 1 of 1").waitFor();
}

test("writes, seals and, a day later, reads a formatted letter with a photo", async () => {
  const { page, advanceDays, openRoute, errors, remoteRequestUrls } = await openPreview();
  await openCompose(page, "Thirty");
  await page.keyboard.type("I am ");
  await toggleFormat(page, "Bold");
  await page.keyboard.type("happier");
  await toggleFormat(page, "Bold");
  await page.keyboard.type(" than I expected.\n");
  await toggleFormat(page, "Numbered list");
  await page.keyboard.type("Walk to the river");
  await attachPhoto(page);
  await getButton(page, "Tomorrow").click();
  await getButton(page, "Seal").click();
  await getButton(page, "Seal letter").click();

  await getButton(page, /^Thirty, Opens on/).click();
  await page.getByRole("heading", { name: /^Opens on/ }).waitFor();
  expect(await page.content()).not.toContain("happier");

  await advanceDays(1);
  await openRoute("/review");
  await getButton(page, /^Thirty/).click();

  await page.getByText("I am happier than I expected.").waitFor();
  const boldText = page.getByText("happier", { exact: true });
  expect(await boldText.evaluate((span) => getComputedStyle(span).fontFamily)).toContain("Bold");
  expect(await page.getByRole("listitem").textContent()).toBe("1.Walk to the river");
  const photo = getButton(page, "View photo 1 of 1").locator("img");
  await photo.evaluate((image: HTMLImageElement) => image.decode());
  expect(errors).toEqual([]);
  expect(remoteRequestUrls).toEqual([]);
});

test("restores an autosaved draft with its formatting after a reload", async () => {
  const { page, openRoute } = await openPreview();
  await getButton(page, "Write letter").click();
  await getBodyEditor(page).click();
  await toggleFormat(page, "Italic");
  await page.keyboard.type("Unfinished");
  await page.getByText("Draft saved").waitFor();

  await openRoute("/letters");
  await getButton(page, /^Untitled letter/).click();

  expect(await getBodyEditor(page).innerHTML()).toBe("<p><em>Unfinished</em></p>");
});

test("keeps a paste that exceeds the limit, and seals once it is shortened", async () => {
  const { page, errors } = await openPreview();
  await openCompose(page, "Long");
  // With "<p>" and "</p>", the body is 50,001 characters.
  const text = `${"word ".repeat(9_998)}end.`;

  await pasteData(getBodyEditor(page), "text/plain", text);

  await page.getByText("1 character too long to seal").waitFor();
  expect(await getBodyEditor(page).textContent()).toBe(text);

  await page.keyboard.press("Backspace");
  await page.getByText("0 characters left").waitFor();
  await getButton(page, "Tomorrow").click();
  await getButton(page, "Seal").click();
  await getButton(page, "Seal letter").click();
  await getButton(page, /^Long, Opens on/).waitFor();
  expect(errors).toEqual([]);
});

test("keeps the caret above the footer as the letter grows", async () => {
  const { page } = await openPreview({ height: 500 });
  await openCompose(page, "Lines");

  await page.keyboard.type(`${"line\n".repeat(25)}last`, { delay: 10 });
  await page.getByText("Draft saved").waitFor();

  const lastLine = await getBodyEditor(page).getByText("last").boundingBox();
  const footer = await getButton(page, "Seal").boundingBox();
  expect(lastLine?.y).toBeGreaterThan(0);
  expect(Number(lastLine?.y) + Number(lastLine?.height)).toBeLessThan(Number(footer?.y));
});
