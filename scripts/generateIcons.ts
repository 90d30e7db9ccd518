// Renders the PNG files in assets/ from the app's own envelope paths and colours.
// Usage: npx tsx scripts/generateIcons.ts (Chromium from CHROMIUM_PATH, or `chromium` on PATH).
import { execFileSync } from "node:child_process";
import path from "node:path";
import { chromium } from "playwright-core";

import {
  BODY_HEIGHT,
  BODY_WIDTH,
  CORNER_RADIUS,
  WAX_CENTER_Y,
} from "@/components/envelope/geometry";
import * as paths from "@/components/envelope/paths";
import {
  BACKGROUND_GRADIENTS,
  ENVELOPE_PALETTES,
  STATIONERY_COLORS,
  WAX_COLORS,
} from "@/theme/tokens";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets");
const CANVAS_SIZE = 1024;

/** The seal is larger than in the app, so that the hourglass is legible on a home screen. */
const WAX_TRANSFORM = `translate(${BODY_WIDTH / 2} ${WAX_CENTER_Y}) scale(1.65)`;
const BODY = `width="${BODY_WIDTH}" height="${BODY_HEIGHT}" rx="${CORNER_RADIUS}"`;
const { paper, shadow, highlight } = STATIONERY_COLORS;

function drawHourglass(color: string, strokeWidth: number): string {
  return `
    <path d="${paths.HOURGLASS_FRAME}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
      stroke-linecap="round"/>
    <path d="${paths.HOURGLASS_SAND}" fill="${color}"/>`;
}

function drawEnvelope(): string {
  return `
    <filter id="blur" x="-30%" y="-30%" width="160%" height="160%">
      <feGaussianBlur stdDeviation="6"/>
    </filter>
    <linearGradient id="wax" x1="0.2" x2="0.8" y2="1">
      <stop stop-color="${WAX_COLORS.light}"/>
      <stop offset="0.5" stop-color="${WAX_COLORS.base}"/>
      <stop offset="1" stop-color="${WAX_COLORS.dark}"/>
    </linearGradient>
    <rect ${BODY} y="7" fill="${shadow}" opacity="0.3" filter="url(#blur)"/>
    <rect ${BODY} fill="#F8EFE2"/>
    <path d="${paths.BOTTOM_FOLD_EDGE}" fill="none" stroke="#E6D7C2" stroke-width="2.4"/>
    <path d="${paths.BOTTOM_FOLD}" fill="#FCF6EB"/>
    <path d="${paths.CLOSED_FLAP_SHADOW}" fill="#E0CFB8"/>
    <path d="${paths.CLOSED_FLAP}" fill="${paper}"/>
    <g transform="${WAX_TRANSFORM}">
      <path d="${paths.WAX_OUTLINE}" transform="translate(0.3 1.5)" fill="${shadow}" opacity="0.22"/>
      <path d="${paths.WAX_OUTLINE}" fill="url(#wax)"/>
      <circle cx="0.4" cy="0.6" r="14" fill="${WAX_COLORS.light}"/>
      <circle cx="-0.2" cy="-0.3" r="13.8" fill="${WAX_COLORS.dark}"/>
      <circle cx="0.2" cy="0.4" r="13" fill="${WAX_COLORS.base}"/>
      ${drawHourglass(WAX_COLORS.emblem, 1.5)}
    </g>`;
}

/** White on transparent: Android uses only the alpha channel of these icons. */
function drawSilhouette(): string {
  return `
    <mask id="cutouts">
      <rect ${BODY} fill="white"/>
      <path d="M-4 9L100 90L204 9" fill="none" stroke="black" stroke-width="9"/>
      <g transform="${WAX_TRANSFORM}">
        <circle r="26" fill="black"/>
        <path d="${paths.WAX_OUTLINE}" fill="white"/>
        <g transform="scale(1.35)">${drawHourglass("black", 2)}</g>
      </g>
    </mask>
    <rect ${BODY} fill="${highlight}" mask="url(#cutouts)"/>`;
}

function drawBackground(): string {
  const radials = [
    { color: ENVELOPE_PALETTES.event.flap, x: 0, y: 0 },
    { color: ENVELOPE_PALETTES.mood.inside, x: 1, y: 0.1 },
    { color: "#B9A9E6", x: 0, y: 1 },
    { color: ENVELOPE_PALETTES.date.inside, x: 1, y: 1 },
  ].map(
    ({ color, x, y }, index) => `
      <radialGradient id="radial${index}" cx="${x}" cy="${y}" r="0.9">
        <stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>
      <rect width="100%" height="100%" fill="url(#radial${index})"/>`,
  );
  const baseColor = BACKGROUND_GRADIENTS.light[1];
  return `<rect width="100%" height="100%" fill="${baseColor}"/>${radials.join("")}`;
}

/** Centres `artwork`, drawn in envelope coordinates, at `widthFraction` of the canvas width. */
function centerArtwork(artwork: string, widthFraction: number): string {
  const scale = (CANVAS_SIZE * widthFraction) / BODY_WIDTH;
  const x = (CANVAS_SIZE - BODY_WIDTH * scale) / 2;
  const y = (CANVAS_SIZE - BODY_HEIGHT * scale) / 2;
  return `<g transform="translate(${x} ${y}) scale(${scale})">${artwork}</g>`;
}

// An adaptive icon's safe zone is a circle of 61% of the canvas, which fits a width of 50%.
const ICONS = [
  {
    fileName: "icon.png",
    size: 1024,
    content: drawBackground() + centerArtwork(drawEnvelope(), 0.74),
  },
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    content: drawBackground() + centerArtwork(drawEnvelope(), 0.5),
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    size: 1024,
    content: centerArtwork(drawSilhouette(), 0.46),
  },
  { fileName: "notification-icon.png", size: 96, content: centerArtwork(drawSilhouette(), 0.92) },
  { fileName: "splash-icon.png", size: 1024, content: centerArtwork(drawEnvelope(), 0.72) },
];

async function generateIcons(): Promise<void> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, content } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin:0"><svg display="block" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
