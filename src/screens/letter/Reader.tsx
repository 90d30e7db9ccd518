import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { OpeningAnimation } from "@/components/envelope/OpeningAnimation";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { LetterSummary } from "@/domain/letter";
import { formatLetterAge } from "@/domain/relativeDates";
import { useAdapters } from "@/platform/AdaptersContext";
import { useToday } from "@/state/today";

import { LetterChain } from "./LetterChain";
import { LetterPaper } from "./LetterPaper";
import { useOpenedLetter } from "./useOpenedLetter";
import { AttachmentList } from "../attachments/AttachmentList";

interface ReaderProps {
  /** An unlocked or read letter. Mounting the reader marks it as read. */
  summary: LetterSummary;
  menu: ReactNode;
}

export function Reader({ summary, menu }: ReaderProps) {
  const { system } = useAdapters();
  const today = useToday();
  const query = useOpenedLetter(summary.id);
  const [isAnimationPending, setIsAnimationPending] = useState(summary.state === "unlocked");
  const age = formatLetterAge(summary.sealedDate ?? today, today);

  function writeBack() {
    router.push({ pathname: "/compose", params: { replyTo: summary.id } });
  }

  return (
    <Screen
      header={<ScreenHeader leading="back" overline={age} trailing={menu} />}
      footer={query.data && <Button label="Write back" onPress={writeBack} />}
    >
      <QueryView query={query}>
        {(letter) => (
          <>
            <LetterPaper letter={letter} />
            <AttachmentList attachments={letter.attachments} />
            <LetterChain letterId={letter.id} />
            {isAnimationPending && (
              <OpeningAnimation
                kind={letter.kind}
                title={letter.title}
                onBreak={() => system.playHaptic("impact")}
                onFinish={() => setIsAnimationPending(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
