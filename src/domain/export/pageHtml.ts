import escapeHtml from "lodash/escape";

import { formatCoordinates } from "../coordinates";
import { formatDate, formatTime, toLocalTime, type LocalDate } from "../dates";
import { getEntryLocation } from "../entry";
import { ENVELOPE_COLORS, type LetterSummary } from "../letter";
import { formatCondition, getLetterTitle, LETTER_STATE_NAMES } from "../letterLabels";
import { MOODS } from "../moods";
import { sanitizeHtml } from "../richText";
import { formatCount } from "../text";
import type { ExportedAttachment, ExportedEntry, ExportedLetter } from "./exportedRecords";
import { PAGE_STYLES } from "./pageStyles";

/** Allows the inline styles and the media beside the page. Android opens files as content: URIs. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "img-src 'self' file: content:",
  "media-src 'self' file: content:",
].join("; ");

const DRAFT_ENVELOPE_COLOR = "#DAD4E2";

interface JournalOverview {
  exportDate: LocalDate;
  readLetterCount: number;
  unreadLetterCount: number;
  entryCount: number;
  /** The years that have an entry, in order. */
  years: string[];
}

function renderEnvelope(color: string, hasWax: boolean): string {
  return `<svg viewBox="0 0 120 80" aria-hidden="true">\
<rect width="120" height="80" rx="9" fill="${color}"/>\
<path d="M2 4Q4 0 9 0h102q5 0 7 4L66 46q-6 4-12 0z" fill="#3c2c54" opacity=".12"/>\
${hasWax ? '<circle cx="60" cy="45" r="13" fill="#ae3444"/><path d="M55 38h10L55 52h10z" fill="#f8d3d0"/>' : ""}</svg>`;
}

function renderAttachment({ type, fileName, path }: ExportedAttachment): string {
  const name = escapeHtml(fileName);
  if (path === null) {
    return `<figure class="caption"><bdi>${name}</bdi> was missing from the phone.</figure>`;
  }

  const url = escapeHtml(path.split("/").map(encodeURIComponent).join("/"));
  if (type === "photo") return `<a href="${url}"><img src="${url}" alt="Photo" loading="lazy"></a>`;
  const player = type === "file" ? "" : `<${type} src="${url}" controls preload="none"></${type}>`;
  const link = `<a href="${url}" download="${name}">${name}</a>`;
  return `<figure>${player}<figcaption dir="auto">${link}</figcaption></figure>`;
}

function renderAttachments(attachments: ExportedAttachment[]): string {
  if (attachments.length === 0) return "";
  return `<div class="media">${attachments.map(renderAttachment).join("")}</div>`;
}

function renderTitle(letter: LetterSummary): string {
  return `<h3 dir="auto">${escapeHtml(getLetterTitle(letter))}</h3>`;
}

export function renderPageStart(overview: JournalOverview): string {
  const { exportDate, readLetterCount, unreadLetterCount, entryCount, years } = overview;
  const links = [
    readLetterCount > 0 ? '<a href="#opened">Opened letters</a>' : "",
    unreadLetterCount > 0 ? '<a href="#waiting">Still waiting</a>' : "",
    ...years.map((year) => `<a href="#year-${year}">${year}</a>`),
  ];
  const letterCount = readLetterCount + unreadLetterCount;

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>My journal · Dear Later</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header class="cover">${renderEnvelope(ENVELOPE_COLORS.mood, true)}
<p class="overline">Dear Later</p>
<h1>My journal</h1>
<p class="caption">${formatCount(letterCount, "letter")} and ${formatCount(entryCount, "check-in")}, \
as of ${formatDate(exportDate, "long")}</p>
<nav aria-label="Contents">${links.join("")}</nav>
</header>
<main>
`;
}

export const READ_LETTERS_HEADING = '<h2 class="section-title" id="opened">Opened letters</h2>\n';

export const UNREAD_LETTERS_HEADING = `<h2 class="section-title" id="waiting">Still waiting</h2>
<p class="caption">What these letters say stays in Dear Later until you open them.</p>\n`;

export const PAGE_END = "</main>\n</body>\n</html>\n";

export function renderReadLetter(letter: ExportedLetter): string {
  const details = [
    letter.sealedDate && `Written ${formatDate(letter.sealedDate, "long")}`,
    letter.firstReadDate && `Opened ${formatDate(letter.firstReadDate, "long")}`,
    letter.unlockMood && `For feeling ${letter.unlockMood}`,
    letter.goalText && `Goal: ${letter.goalText}`,
  ];
  return `<article class="letter"><header>${renderTitle(letter)}\
<p class="caption">${escapeHtml(details.filter(Boolean).join(" · "))}</p></header>\
<div class="body">${sanitizeHtml(letter.body)}</div>${renderAttachments(letter.attachments)}</article>\n`;
}

/** Renders a draft, sealed or unlocked letter: its title, state and condition. */
export function renderUnreadLetter(letter: LetterSummary): string {
  const isDraft = letter.state === "draft";
  const color = isDraft ? DRAFT_ENVELOPE_COLOR : ENVELOPE_COLORS[letter.kind];
  const goal = letter.kind === "event" ? `: ${letter.goalText}` : "";
  const condition = isDraft ? "" : ` · ${formatCondition(letter)}${goal}`;
  return `<article class="card"><header>${renderEnvelope(color, letter.state === "sealed")}\
<div>${renderTitle(letter)}<p class="caption">${LETTER_STATE_NAMES[letter.state]}\
${escapeHtml(condition)}</p></div></header></article>\n`;
}

/** Returns the year and month headings that come between two consecutive entries. */
export function renderDateHeadings(date: LocalDate, previousDate: LocalDate | null): string {
  const year = date.slice(0, 4);
  if (previousDate?.startsWith(date.slice(0, 7))) return "";
  const monthHeading = `<h3 class="overline month">${formatDate(date, "monthYear")}</h3>\n`;
  if (previousDate?.startsWith(year)) return monthHeading;
  return `<h2 class="section-title" id="year-${year}">Check-ins of ${year}</h2>\n${monthHeading}`;
}

export function renderEntry(entry: ExportedEntry, uses24HourClock: boolean): string {
  const { name, emoji } = MOODS[entry.mood];
  const location = getEntryLocation(entry);
  const details = [
    name,
    formatTime(toLocalTime(entry.createdAt), uses24HourClock),
    entry.placeLabel || (location && formatCoordinates(location)),
  ];
  const note = entry.note && `<p class="note" dir="auto">${escapeHtml(entry.note)}</p>`;
  const tagItems = entry.tags.map((tag) => `<li dir="auto">${escapeHtml(tag.name)}</li>`).join("");

  return `<article class="card"><header><span class="mood ${entry.mood}" aria-hidden="true">${emoji}</span>\
<div><h4>${formatDate(entry.date, "weekdayDayMonth")}</h4>\
<p class="caption">${escapeHtml(details.filter(Boolean).join(" · "))}</p></div></header>\
${note}${renderAttachments(entry.photos)}${tagItems && `<ul class="tags">${tagItems}</ul>`}</article>\n`;
}
