import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import range from "lodash/range";
import Papa from "papaparse";

import { writeReadableExport } from "./writeReadableExport";
import { buildDraft, createMediaFile, createSealedLetter } from "../../../test/support/builders";
import { buildDaylioCsv, importCsv } from "../../../test/support/daylioFiles";
import { storeEntries } from "../../../test/support/storedEntries";
import { launchWithLetters } from "../../../test/support/storedLetters";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { readZipFiles } from "../../../test/support/zipFiles";
import { saveDraft } from "../letters/drafts";
import { openLetter } from "../letters/readLetters";
import { completeGoal } from "../letters/unlockLetters";
import { readFileBytes } from "../storage/fileContents";

async function exportJournal(context: TestContext) {
  const uri = context.fileSystem.getCacheUri("journal.zip");
  const { missingFileCount } = await writeReadableExport(context, uri);
  const bytes = Buffer.from(await readFileBytes(context.fileSystem, uri));
  const files = await readZipFiles(bytes);
  const html = String(files.get("index.html"));
  const csvRows = Papa.parse<Record<string, string>>(String(files.get("entries.csv")), {
    header: true,
    skipEmptyLines: true,
    newline: "\r\n",
  }).data;
  return { bytes, files, html, csvRows, missingFileCount };
}

test("holds a read letter's body and links to its attachment", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context, { id: "a1" }, Buffer.from("pixels"));
  const id = await createSealedLetter(context, {
    kind: "event",
    goalText: "Run 10 km",
    body: "<p>You <strong>did</strong> it</p>",
    attachments: [photo],
  });
  await completeGoal(context, id);
  await openLetter(context, id);

  const { files, html } = await exportJournal(context);

  expect(html).toContain("<p>You <strong>did</strong> it</p>");
  expect(html).toContain('<img src="media/2027-01-11-a1.jpg"');
  expect(String(files.get("media/2027-01-11-a1.jpg"))).toBe("pixels");
});

test.each(["draft", "sealed", "unlocked"])(
  "holds nothing but the title of a letter in state %s",
  async (state) => {
    const context = await launchServices();
    const photo = await createMediaFile(context, { fileName: "SECRET.jpg" }, Buffer.from("SECRET"));
    const draft = buildDraft({
      title: "For later",
      body: "<p>SECRET</p>",
      kind: "event",
      goalText: "Run 10 km",
      attachments: [photo],
    });
    await (state === "draft" ? saveDraft(context, draft) : createSealedLetter(context, draft));
    if (state === "unlocked") await completeGoal(context, draft.id);

    const { bytes, files, html } = await exportJournal(context);

    expect(html).toContain("For later");
    expect([...files.keys()]).toEqual(["index.html", "entries.csv"]);
    // The zip is uncompressed, so its bytes show every name and content.
    expect(bytes.includes("SECRET")).toBe(false);
  },
);

test("states the condition of a sealed letter", async () => {
  const context = await launchWithLetters([
    { kind: "date", unlockDate: "2030-03-01" },
    { kind: "event", goalText: "Run 10 km" },
  ]);

  const { html } = await exportJournal(context);

  expect(html).toContain("Sealed · Opens on 2030-03-01");
  expect(html).toContain("Sealed · Opens when goal is done: Run 10 km");
});

test("writes each field of an entry to the CSV", async () => {
  const context = await launchServices();
  await storeEntries(context, [
    {
      mood: "hopeful",
      note: 'Tea, "cake"\n今天 😄',
      tagNames: ["Walk", "Café"],
      location: { latitude: -33.86, longitude: 0 },
      photos: [await createMediaFile(context, { id: "p1" })],
    },
  ]);

  expect((await exportJournal(context)).csvRows).toEqual([
    {
      date: "2027-01-11",
      time: "12:00",
      mood: "hopeful",
      events: "Walk | Café",
      note: 'Tea, "cake"\n今天 😄',
      latitude: "-33.86",
      longitude: "0",
      place: "",
      photos: "media/2027-01-11-p1.jpg",
    },
  ]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line", "  =1+1", "\t=1", "＝1+1"])(
  "keeps the note %j from running as a formula",
  async (note) => {
    const context = await launchServices();
    await storeEntries(context, [{ note }]);

    expect((await exportJournal(context)).csvRows).toMatchObject([{ note: `'${note}` }]);
  },
);

test("keeps any note as text in the page", async () => {
  const unit = fc.constantFrom(
    ...`<>&"'/ 😀\n`,
    "<script>",
    "</p>",
    "<!--",
    "&amp;",
    "<img src=x>",
  );
  const notes = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 1, numRuns: 40 });
  const context = await launchServices();
  await storeEntries(
    context,
    notes.map((note, index) => ({ id: String(100 + index), note })),
  );

  const document = parseDocument((await exportJournal(context)).html);

  const paragraphs = DomUtils.getElementsByClassName("note", document);
  expect(paragraphs.map(DomUtils.textContent)).toEqual(notes);
});

test("turns no title, goal, tag, file name or stored body into markup", async () => {
  const markup = '"><iframe src=x>';
  const letter = { title: markup, kind: "event", goalText: markup } as const;
  const context = await launchWithLetters([letter, { ...letter, state: "read", body: markup }]);
  const photo = await createMediaFile(context, { fileName: `${markup}.jpg` });
  await storeEntries(context, [{ tagNames: [markup], photos: [photo] }]);
  await context.fileSystem.remove(context.fileSystem.getDocumentUri(photo.localUri));

  expect((await exportJournal(context)).html).not.toContain("<iframe");
});

test("names and counts a photo whose file is missing", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context, { fileName: "beach.jpg" });
  await storeEntries(context, [{ photos: [photo] }]);
  await context.fileSystem.remove(context.fileSystem.getDocumentUri(photo.localUri));

  const { html, missingFileCount } = await exportJournal(context);

  expect(missingFileCount).toBe(1);
  expect(html).toContain("<bdi>beach.jpg</bdi> was missing from the phone.");
});

test("exports every entry of a journal that spans several pages", async () => {
  const context = await launchServices();
  const notes = range(450).map((index) => `${"😄".repeat(100)} ${index}`);
  await importCsv(context, buildDaylioCsv(notes.map((note) => `2020-05-30,10:00,rad,,,${note}`)));

  const { csvRows } = await exportJournal(context);

  expect(csvRows.map((row) => row.note).sort()).toEqual(notes.sort());
});

test("leaves no file when it is cancelled", async () => {
  const context = await launchWithLetters([{ state: "read" }]);
  const { fileSystem } = context;
  const uri = fileSystem.getCacheUri("journal.zip");
  const controller = new AbortController();

  const result = writeReadableExport(context, uri, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
  expect(await fileSystem.getFileSize(uri)).toBeNull();
  expect(await fileSystem.listDirectory(fileSystem.getCacheUri("temporary"))).toEqual([]);
});

test("refuses when the zip would not fit", async () => {
  const context = await launchWithLetters([{ state: "read" }]);
  jest.spyOn(context.fileSystem, "getAvailableBytes").mockResolvedValue(5_000_100);

  await expect(exportJournal(context)).rejects.toMatchObject({ code: "STORAGE_FULL" });
});
