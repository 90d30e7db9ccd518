export const MOOD_KEYS = ["joyful", "calm", "tired", "anxious", "sad", "angry", "hopeful"] as const;

export type MoodKey = (typeof MOOD_KEYS)[number];

export const MOODS: Record<MoodKey, { name: string; emoji: string }> = {
  joyful: { name: "Joyful", emoji: "😄" },
  calm: { name: "Calm", emoji: "😌" },
  tired: { name: "Tired", emoji: "🥱" },
  anxious: { name: "Anxious", emoji: "😟" },
  sad: { name: "Sad", emoji: "😢" },
  angry: { name: "Angry", emoji: "😠" },
  hopeful: { name: "Hopeful", emoji: "🌱" },
};
