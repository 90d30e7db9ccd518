import type { Coordinates } from "@/domain/coordinates";
import type { MoodKey } from "@/domain/moods";

export interface SampleEntry {
  mood: MoodKey;
  note: string;
  tagNames: string[];
  location?: Coordinates;
  photoCount?: number;
}

/** One per day, from yesterday backwards. The list repeats, without photos, for earlier days. */
// prettier-ignore
export const SAMPLE_ENTRIES: SampleEntry[] = [
  { mood: "calm", note: "Long walk by the river. Nothing to fix today.", tagNames: ["Walk"], location: { latitude: 52.3702, longitude: 4.8952 }, photoCount: 1 },
  { mood: "joyful", note: "Six people around a table meant for four. The soup was a success.", tagNames: ["Friends", "Cooking"] },
  { mood: "hopeful", note: "Sent the second chapter. It finally sounds like me.", tagNames: ["Work"] },
  { mood: "joyful", note: "Snow on the bridge, and the whole street out to see it.", tagNames: ["Walk", "Friends"], photoCount: 3 },
  { mood: "tired", note: "", tagNames: ["Work"] },
  { mood: "calm", note: "Read in the café until the light went.", tagNames: ["Reading"] },
  { mood: "anxious", note: "The meeting moved to Monday, so now I get to worry all weekend.", tagNames: ["Work"] },
  { mood: "hopeful", note: "Ten kilometres, without stopping.", tagNames: ["Running"] },
  { mood: "sad", note: "Missed home more than usual.", tagNames: ["Family"] },
  { mood: "calm", note: "Bread, rain, an early night.", tagNames: ["Cooking"] },
  { mood: "angry", note: "The bike is gone. Again.", tagNames: [] },
];
