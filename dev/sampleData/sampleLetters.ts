import type { LetterState } from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";

/** Days are relative to today; a negative one is in the past. */
export interface SampleLetter {
  title: string;
  state: LetterState;
  writtenDay: number;
  condition: { unlockDay: number } | { unlockMood: MoodKey } | { goalText: string };
  /** The day on which an unlocked or read letter opened. */
  openedDay?: number;
  body?: string;
  photoCount?: number;
}

export const DEFAULT_BODY =
  "<p>Dear me,</p><p>The flat is still full of boxes and I am <strong>happier than I expected</strong>. Tell me: do we still walk to the river on Sundays?</p>";

// prettier-ignore
export const SAMPLE_LETTERS: SampleLetter[] = [
  {
    title: "One year into the new city", state: "unlocked", writtenDay: -365, condition: { unlockDay: 0 }, openedDay: 0, photoCount: 2,
    body: "<p>Dear me,</p><p>I know nobody here yet. The baker downstairs called me “neighbour” this morning and I nearly cried.</p><p>I hope that by now you have a favourite bench, and someone to sit on it with.</p>",
  },
  { title: "When it all feels possible", state: "unlocked", writtenDay: -90, condition: { unlockMood: "hopeful" }, openedDay: -3 },
  { title: "For a heavy day", state: "sealed", writtenDay: -12, condition: { unlockMood: "sad" } },
  { title: "Thesis handed in", state: "sealed", writtenDay: -20, condition: { goalText: "Submit the final thesis" } },
  { title: "Before the race", state: "sealed", writtenDay: -30, condition: { unlockDay: 13 } },
  { title: "Thirty", state: "sealed", writtenDay: -45, condition: { unlockDay: 142 } },
  { title: "The pear tree", state: "sealed", writtenDay: -60, condition: { unlockDay: 1826 } },
  {
    title: "Remember this calm", state: "read", writtenDay: -200, condition: { unlockMood: "calm" }, openedDay: -1, photoCount: 1,
    body: "<h2>Three things that helped</h2><ul><li><p>Leaving the phone in the hall</p></li><li><p>Soup, made <em>slowly</em></p></li><li><p>Saying no, once</p></li></ul><blockquote><p>Nothing needs fixing today.</p></blockquote>",
  },
  { title: "First ten kilometres", state: "read", writtenDay: -410, condition: { goalText: "Run 10 km" }, openedDay: -8 },
  { title: "To me, retired", state: "draft", writtenDay: -2, condition: { unlockDay: 10950 } },
];
