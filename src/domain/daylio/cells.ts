import { localDateSchema, type LocalDate, type LocalTime } from "../dates";
import { normalizeTagName } from "../entry";
import { getPlainText } from "../richText";

/** A spreadsheet may append midnight to a date. */
const MIDNIGHT_SUFFIX = /[ T]0?0:00(:00)?$/;
const YEAR_FIRST_DATE = /^([12]\d{3})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_DATE = /^(\d\d?)\. ?(\d\d?)\. ?([12]\d{3})$/;
const SLASHED_DATE = /^(\d\d?)\/(\d\d?)\/([12]\d{3})$/;

const CLOCK_TIME = /^(\D*)(\d\d?):([0-5]\d)(?::[0-5]\d)?(\D*)$/;
const HOUR_OFFSET_BY_PERIOD = new Map([
  ...["am", "上午", "午前", "오전"].map((period) => [period, 0] as const),
  ...["pm", "下午", "午後", "오후"].map((period) => [period, 12] as const),
]);

/** A formatting tag or character reference (captured), or a character that is literal text. */
const MARKUP_OR_LITERAL =
  /(<\/?(?:br|b|i|u|s|strike|strong|em|p|div|span|font|ul|ol|li|h[1-6])(?: [\w-]+="[^"<>]*")* ?\/?>|&#?\w+;)|[<&\n]/gi;
const ESCAPED_LITERALS: Record<string, string> = { "<": "&lt;", "&": "&amp;", "\n": "<br>" };

function padNumber(value: string | number): string {
  return String(value).padStart(2, "0");
}

/** The order of a date such as 01/02/2024. */
type DateOrder = "dayFirst" | "monthFirst";

/** Returns null for an invalid date, and for a date such as 01/02/2024 when `order` is null. */
export function parseDate(cell: string, order: DateOrder | null): LocalDate | null {
  let text = cell.replace(MIDNIGHT_SUFFIX, "").replace(DOTTED_DATE, "$3-$2-$1");
  if (order) text = text.replace(SLASHED_DATE, order === "dayFirst" ? "$3-$2-$1" : "$3-$1-$2");
  const [, year, month, day] = YEAR_FIRST_DATE.exec(text) ?? [];
  if (!year || !month || !day) return null;
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  return localDateSchema.safeParse(date).success ? date : null;
}

/** Returns the order that a day above 12 proves, or null if `cells` prove neither or both. */
export function inferDateOrder(cells: string[]): DateOrder | null {
  const isProven = (order: DateOrder, otherOrder: DateOrder) =>
    cells.some((cell) => parseDate(cell, order) && !parseDate(cell, otherOrder));
  const isDayFirst = isProven("dayFirst", "monthFirst");
  if (isDayFirst === isProven("monthFirst", "dayFirst")) return null;
  return isDayFirst ? "dayFirst" : "monthFirst";
}

/** Reads "08:13", "10:00 pm" and "1:49 P.M.", with optional seconds. Returns null otherwise. */
export function parseTime(cell: string): LocalTime | null {
  const [, prefix, hourText, minutes, suffix] = CLOCK_TIME.exec(cell) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);
  const period = `${prefix}${suffix}`.replace(/[\s.]/g, "").toLowerCase();
  if (period === "") return hour < 24 ? `${padNumber(hour)}:${minutes}` : null;

  const hourOffset = HOUR_OFFSET_BY_PERIOD.get(period);
  if (hourOffset === undefined || hour > 12) return null;
  return `${padNumber((hour % 12) + hourOffset)}:${minutes}`;
}

export function parseActivities(cell: string): string[] {
  return cell
    .split(/(?:^|\s)\|(?=\s|$)/)
    .map(normalizeTagName)
    .filter((name) => name !== "");
}

/** Converts Daylio's formatting to plain text. Anything else, such as "<3" or "<Sam>", is kept. */
export function parseNote(cell: string): string {
  if (!/[<&]/.test(cell)) return cell;
  const html = cell.replace(MARKUP_OR_LITERAL, (match, markup: string | undefined) => {
    if (markup === undefined) return ESCAPED_LITERALS[match] ?? match;
    return /^<li\b/i.test(markup) ? `${markup}• ` : markup;
  });
  return getPlainText(html).replaceAll("\u00a0", " ").trim();
}
