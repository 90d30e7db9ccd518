import fc from "fast-check";
import Papa from "papaparse";

import { readRecordBatches } from "./csvRecords";

function readRecords(text: string) {
  return [...readRecordBatches(text, ",", 1)].flatMap((batch) => batch.records);
}

test("counts blank lines and the lines inside a quoted cell", () => {
  expect(readRecords('a,b\n\n"c\nd",e\nf,g')).toMatchObject([
    { cells: ["a", "b"], firstLine: 1, lastLine: 1 },
    { cells: ["c\nd", "e"], firstLine: 3, lastLine: 4 },
    { cells: ["f", "g"], firstLine: 5, lastLine: 5 },
  ]);
});

test("reports every line that an unclosed quote takes in", () => {
  expect(readRecords('a,b\nc,"d\ne,f\n')).toMatchObject([
    { firstLine: 1, hasQuoteError: false },
    { firstLine: 2, lastLine: 3, hasQuoteError: true },
  ]);
});

test("continues after an unclosed quote that fills a batch", () => {
  const records = readRecords(`a,"b\n${"c,d\n".repeat(20_000)}`);

  expect(records[0]).toMatchObject({ firstLine: 1, hasQuoteError: true });
  expect(records.at(-1)).toMatchObject({ cells: ["c", "d"], firstLine: 20_001 });
});

test("reads the same cells and lines wherever the batches end", () => {
  const unit = fc.constantFrom("\n", '"', ",", "\ufeff", "😀", "x".repeat(3_000));
  const cell = fc.string({ unit }).map((text) => `${text}.`);

  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell), { minLength: 40, maxLength: 60 }), (rows) => {
      let nextLine = 1;
      const expectedRecords = rows.map((cells) => {
        const firstLine = nextLine;
        nextLine += cells.join("").split("\n").length;
        return { cells, firstLine, lastLine: nextLine - 1, hasQuoteError: false };
      });

      expect(readRecords(Papa.unparse(rows, { newline: "\n" }))).toEqual(expectedRecords);
    }),
    { seed: 1, numRuns: 40 },
  );
});
