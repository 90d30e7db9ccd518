import { useStore } from "zustand";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import type { LetterKind } from "@/domain/letter";

import type { DraftStore } from "./draftStore";

const PROMPTS: Record<LetterKind, string[]> = {
  date: [
    "What does today look like?",
    "What do I hope has changed?",
    "What should never change?",
    "Who matters most right now?",
  ],
  mood: [
    "What do I need to hear?",
    "What helped last time?",
    "Who could I call?",
    "What is still true on any day?",
  ],
  event: [
    "Why did I start?",
    "What feels hardest today?",
    "Who should I thank?",
    "How will I celebrate?",
  ],
};

const REPLY_PROMPTS = ["What did I get right?", "What would have surprised me?"];

interface WritingPromptsProps {
  store: DraftStore;
  onSelect(prompt: string): void;
}

/** Questions to start from, shown while the body is empty. */
export function WritingPrompts({ store, onSelect }: WritingPromptsProps) {
  const isBodyEmpty = useStore(store, (state) => state.draft.body === "");
  const isReply = useStore(store, (state) => state.draft.replyToId !== null);
  const kind = useStore(store, (state) => state.draft.kind);
  if (!isBodyEmpty) return null;

  return (
    <ChipRow isScrollable>
      {[...(isReply ? REPLY_PROMPTS : []), ...PROMPTS[kind]].map((prompt) => (
        <Chip
          key={prompt}
          label={prompt}
          accessibilityLabel={`Start with: ${prompt}`}
          icon="bulb-outline"
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ChipRow>
  );
}
