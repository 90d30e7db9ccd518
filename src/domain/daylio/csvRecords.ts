import Papa from "papaparse";

/** The characters parsed per batch. A valid row is far shorter. */
const BATCH_LENGTH = 65_536;

/** Physical lines of the file, counted from 1. A quoted cell can span several. */
export interface LineRange {
  firstLine: number;
  lastLine: number;
}

export interface CsvRecord extends LineRange {
  cells: string[];
  hasQuoteError: boolean;
}

interface RecordBatch {
  records: CsvRecord[];
  /** The offset in the text of the first record that has not been read. */
  endOffset: number;
}

function countLineBreaks(text: string, startOffset: number, endOffset: number): number {
  return text.slice(startOffset, endOffset).split("\n").length - 1;
}

function hasContent({ cells, hasQuoteError }: CsvRecord): boolean {
  return hasQuoteError || cells.some((cell) => cell.trim() !== "");
}

/** Parses whole lines. Unless `isFinal`, a last record with an open quote is left unread. */
function parseBatch(
  text: string,
  delimiter: string,
  firstLine: number,
  isFinal: boolean,
): RecordBatch {
  const records: CsvRecord[] = [];
  let endOffset = 0;
  let line = firstLine;
  // Papa strips one leading BOM and counts its cursor from there. Without this one, a BOM at the
  // start of `text`, as in concatenated exports, would shift every offset.
  Papa.parse<string[]>(Papa.BYTE_ORDER_MARK + text, {
    delimiter,
    newline: "\n",
    step({ data: cells, errors, meta }) {
      const isUnterminated = errors.some((error) => error.code === "MissingQuotes");
      // A record that fills a batch is reported, since deferring it would never advance.
      const isDeferred = isUnterminated && !isFinal && records.length > 0;
      if (isDeferred || endOffset === text.length) return;

      const lastLine = line + countLineBreaks(text, endOffset, meta.cursor - 1);
      records.push({ cells, firstLine: line, lastLine, hasQuoteError: errors.length > 0 });
      endOffset = meta.cursor;
      line = lastLine + 1;
    },
  });
  return { records, endOffset };
}

/**
 * Reads `text`, whose line breaks are "\n", in batches so that the caller can yield between them.
 * Reading starts at `firstLine`, and blank records are left out.
 */
export function* readRecordBatches(
  text: string,
  delimiter: string,
  firstLine: number,
): Generator<RecordBatch> {
  let offset = text.split("\n", firstLine - 1).reduce((sum, line) => sum + line.length + 1, 0);
  let line = firstLine;
  while (offset < text.length) {
    const batchEnd = text.indexOf("\n", offset + BATCH_LENGTH) + 1 || text.length;
    const isFinal = batchEnd === text.length;
    const batch = parseBatch(text.slice(offset, batchEnd), delimiter, line, isFinal);
    offset += batch.endOffset;
    line = (batch.records.at(-1)?.lastLine ?? line) + 1;
    yield { records: batch.records.filter(hasContent), endOffset: offset };
  }
}
