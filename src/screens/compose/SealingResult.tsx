import { useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Envelope } from "@/components/Envelope";
import { SealingAnimation } from "@/components/envelope/SealingAnimation";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { LetterSummary } from "@/domain/letter";
import { useAdapters } from "@/platform/AdaptersContext";

interface SealingResultProps {
  letter: Pick<LetterSummary, "kind" | "title">;
  /** Called once, when the animation ends or is skipped. */
  onFinish(): void;
}

/**
 * Plays the sealing animation. The static result after it is seen only when a form lower in the
 * stack prevents the navigation that `onFinish` starts.
 */
export function SealingResult({ letter: { kind, title }, onFinish }: SealingResultProps) {
  const { system } = useAdapters();
  const [isAnimationFinished, setIsAnimationFinished] = useState(false);

  function finishAnimation() {
    setIsAnimationFinished(true);
    onFinish();
  }

  if (isAnimationFinished) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <EmptyState
          illustration={<Envelope kind={kind} state="sealed" width={240} />}
          title="Sealed for later"
          message={title}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <SealingAnimation
        kind={kind}
        title={title}
        onStamp={() => system.playHaptic("impact")}
        onFinish={finishAnimation}
      />
    </Screen>
  );
}
