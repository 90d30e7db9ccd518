import { PAPER_HEIGHT } from "./geometry";

/** The state of every animated layer at one instant. Lengths are in the units of geometry.ts. */
export interface EnvelopePose {
  /** Vertical offset of the whole envelope. */
  offsetY: number;
  paperTop: number;
  /** 0 when closed, 1 when open. */
  flapOpenness: number;
  waxOpacity: number;
  waxScale: number;
  /** 0 when the seal is whole, 1 when its halves have fallen. */
  waxSeparation: number;
  /** Progress of the ring that expands from the stamped seal. */
  ripple: number;
  captionOpacity: number;
  /** 0 in the envelope, 1 when the paper is at the reader's position and the envelope is gone. */
  readerTransition: number;
}

export interface EnvelopeTimeline {
  durationMs: number;
  /** When the wax is stamped or broken. */
  impactMs: number;
  /** The instant whose pose is shown, without movement, under Reduce Motion. */
  stillFrameMs: number;
  getPose: (elapsedMs: number) => EnvelopePose;
}

const PAPER_TOP_INSIDE = 10;
const PAPER_TOP_OUTSIDE = -PAPER_HEIGHT - 4;
const STAMP_MS = 980;
const BREAK_MS = 340;

function getProgress(elapsedMs: number, startMs: number, endMs: number): number {
  "worklet";
  return Math.min(1, Math.max(0, (elapsedMs - startMs) / (endMs - startMs)));
}

function getEasedProgress(elapsedMs: number, startMs: number, endMs: number): number {
  "worklet";
  return (1 - Math.cos(Math.PI * getProgress(elapsedMs, startMs, endMs))) / 2;
}

/** Returns a value that rises from 0 to 1 and returns to 0 within the interval. */
function getPulse(elapsedMs: number, startMs: number, endMs: number): number {
  "worklet";
  return Math.sin(Math.PI * getProgress(elapsedMs, startMs, endMs));
}

function getSealingPose(elapsedMs: number): EnvelopePose {
  "worklet";
  const insertion = getEasedProgress(elapsedMs, 120, 560);
  const stamp = getProgress(elapsedMs, 780, STAMP_MS);
  const recoil = getPulse(elapsedMs, STAMP_MS, 1200);

  return {
    offsetY: 36 * (1 - getEasedProgress(elapsedMs, 120, 820)) + 3 * recoil,
    paperTop: PAPER_TOP_OUTSIDE + (PAPER_TOP_INSIDE - PAPER_TOP_OUTSIDE) * insertion,
    flapOpenness: 1 - getEasedProgress(elapsedMs, 460, 840),
    waxOpacity: Math.min(1, stamp * 2),
    waxScale: 2.4 - 1.4 * stamp * stamp + 0.1 * recoil,
    waxSeparation: 0,
    ripple: getProgress(elapsedMs, STAMP_MS, 1450),
    captionOpacity: getEasedProgress(elapsedMs, STAMP_MS, 1200),
    readerTransition: 0,
  };
}

function getOpeningPose(elapsedMs: number): EnvelopePose {
  "worklet";
  const extraction = getEasedProgress(elapsedMs, 720, 1200);

  return {
    offsetY: 36 * getEasedProgress(elapsedMs, 460, 1200),
    paperTop: PAPER_TOP_INSIDE + (PAPER_TOP_OUTSIDE - PAPER_TOP_INSIDE) * extraction,
    flapOpenness: getEasedProgress(elapsedMs, 460, 880),
    waxOpacity: 1 - getProgress(elapsedMs, 600, 820),
    waxScale: 1 + 0.14 * getEasedProgress(elapsedMs, 120, BREAK_MS),
    waxSeparation: getProgress(elapsedMs, BREAK_MS, 820),
    ripple: 0,
    captionOpacity: 0,
    readerTransition: getEasedProgress(elapsedMs, 1120, 1540),
  };
}

export const SEALING_TIMELINE: EnvelopeTimeline = {
  durationMs: 1600,
  impactMs: STAMP_MS,
  stillFrameMs: 1600,
  getPose: getSealingPose,
};

export const OPENING_TIMELINE: EnvelopeTimeline = {
  durationMs: 1560,
  impactMs: BREAK_MS,
  stillFrameMs: 940,
  getPose: getOpeningPose,
};
