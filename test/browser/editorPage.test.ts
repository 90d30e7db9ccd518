import type { Browser, Page } from "playwright-core";

import { sanitizeHtml } from "@/domain/richText";
import type { EditorCommand, EditorEvent, TextFormat } from "@/platform/editor/protocol";

import { launchChromium } from "./support/chromium";
import { pasteData } from "./support/composePage";
import editorPage from "../../editor/generated/page.json";

declare const editorEvents: EditorEvent[];

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 306, height: 600 }, offline: true });
});
afterEach(() => page.close());
afterAll(() => browser.close());

/** Dispatches on `document` without bubbling, as react-native-webview does on Android. */
async function sendCommand(command: EditorCommand): Promise<void> {
  await page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent("message", { data })),
    JSON.stringify(command),
  );
}

async function loadEditor(html: string): Promise<void> {
  await page.setContent(editorPage.html);
  await page.evaluate(() => {
    const events: EditorEvent[] = [];
    const postMessage = (data: string) => events.push(JSON.parse(data));
    Object.assign(window, { editorEvents: events, ReactNativeWebView: { postMessage } });
  });
  await sendCommand({ type: "load", html });
  await sendCommand({ type: "focus" });
}

async function getLastEvent<Type extends EditorEvent["type"]>(type: Type) {
  const events = await page.evaluate(() => editorEvents);
  return events.findLast((event): event is EditorEvent & { type: Type } => event.type === type);
}

async function getHtml(): Promise<string | undefined> {
  return (await getLastEvent("change"))?.html;
}

test.each<[TextFormat, string]>([
  ["bold", "<p><strong>Hi</strong></p>"],
  ["italic", "<p><em>Hi</em></p>"],
  ["underline", "<p><u>Hi</u></p>"],
  ["heading", "<h2>Hi</h2>"],
  ["bulletList", "<ul><li><p>Hi</p></li></ul>"],
  ["orderedList", "<ol><li><p>Hi</p></li></ol>"],
  ["blockquote", "<blockquote><p>Hi</p></blockquote>"],
])("applies %s and reports it as active", async (format, expectedHtml) => {
  await loadEditor("");

  await sendCommand({ type: "toggleFormat", format });
  await page.keyboard.type("Hi");

  expect(await getHtml()).toBe(expectedHtml);
  expect((await getLastEvent("status"))?.status.activeFormats).toEqual([format]);
});

test("produces HTML that the sanitiser leaves unchanged", async () => {
  await loadEditor("");

  for (const format of [
    "underline",
    "bold",
    "blockquote",
    "italic",
    "bold",
    "bulletList",
  ] as const) {
    await sendCommand({ type: "toggleFormat", format });
    await page.keyboard.type(`a  <b> & "c"\u00a0`);
    await page.keyboard.press("Shift+Enter");
  }

  const html = (await getHtml()) ?? "";
  expect(html).toContain("<blockquote>");
  expect(sanitizeHtml(html)).toBe(html);
});

test("reports no change for loading a draft", async () => {
  await loadEditor("<p>Draft</p>");

  expect(await getLastEvent("change")).toBeUndefined();
});

test("keeps a loaded draft's spaces and blank lines", async () => {
  await loadEditor("<p>a  b </p><p></p><p> c</p>");

  await page.keyboard.type("x");

  expect(await getHtml()).toBe("<p>xa  b </p><p></p><p> c</p>");
});

test("undoes typing but not the loading of the draft", async () => {
  await loadEditor("<p>Draft</p>");
  await page.keyboard.type("x");

  await sendCommand({ type: "undo" });
  await sendCommand({ type: "undo" });

  expect(await getHtml()).toBe("<p>Draft</p>");
});

test("reports an empty string after the last character is deleted", async () => {
  await loadEditor("");

  await page.keyboard.type("x");
  await page.keyboard.press("Backspace");

  expect(await getHtml()).toBe("");
});

test("keeps typed Markdown characters as text", async () => {
  await loadEditor("");

  await page.keyboard.type("2027. A *good* year");

  expect(await getHtml()).toBe("<p>2027. A *good* year</p>");
});

test("inserts a prompt as a heading with the caret below it", async () => {
  await loadEditor("");

  await sendCommand({ type: "insertPrompt", text: "What <b>matters</b>?" });
  await page.keyboard.type("This");

  expect(await getHtml()).toBe("<h2>What &lt;b&gt;matters&lt;/b&gt;?</h2><p>This</p>");
});

test("reports the caret's position on the line being typed", async () => {
  await loadEditor("");

  await page.keyboard.type("\n".repeat(9));

  // Nine paragraphs of 28 points with 6 between them are above the caret.
  expect((await getLastEvent("caret"))?.bounds.top).toBeGreaterThanOrEqual(9 * 34);
});

test("reduces pasted HTML to the allowlist without a request or a script run", async () => {
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await loadEditor("");

  await pasteData(
    page.getByRole("textbox"),
    "text/html",
    `<h1 onclick="document.title='ran'">Title</h1><script>document.title='ran'</script>
     <link rel="stylesheet" href="http://localhost/a.css"><iframe src="http://localhost/"></iframe>
     <p style="color:red"><img src="http://localhost/a.png" onerror="document.title='ran'"><a
     href="http://localhost/">link</a> <b>bold</b></p><ol start="7" type="a"><li>item</li></ol>`,
  );

  expect(await getHtml()).toBe(
    "<h2>Title</h2><p>link <strong>bold</strong></p><ol><li><p>item</p></li></ol>",
  );
  expect(await page.title()).toBe("");
  expect(requestUrls.filter((url) => !url.startsWith("data:"))).toEqual([]);
});

test("keeps the numbers in pasted plain text", async () => {
  await loadEditor("");

  await pasteData(page.getByRole("textbox"), "text/plain", "2026. Moved\n2027. Stayed");

  expect(await getHtml()).toBe("<p>2026. Moved</p><p>2027. Stayed</p>");
});
