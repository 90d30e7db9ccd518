import type { Locator, Page } from "playwright-core";

export function getBodyEditor(page: Page): Locator {
  return page.frameLocator("iframe").getByRole("textbox", { name: "Letter body" });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Presses a toolbar button, and waits until the editor page has the focus again. */
export async function toggleFormat(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
  await page.frameLocator("iframe").locator(".ProseMirror-focused").waitFor();
}

export async function pasteData(editor: Locator, mimeType: string, data: string): Promise<void> {
  await editor.evaluate(
    (element, clipboard) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(clipboard.mimeType, clipboard.data);
      element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, cancelable: true }));
    },
    { mimeType, data },
  );
}
