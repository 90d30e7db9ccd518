import type { LetterKind } from "@/domain/letter";

import { EnvelopeAnimation } from "./EnvelopeAnimation";
import { OPENING_TIMELINE } from "./pose";

interface OpeningAnimationProps {
  kind: LetterKind;
  title: string;
  /** Called when the wax breaks, unless the animation was skipped earlier. */
  onBreak?: () => void;
  /** Called once, at the end or on a tap. The caller then unmounts the animation. */
  onFinish: () => void;
}

/** Full screen: the wax breaks, the flap lifts and the paper rises into the reader. */
export function OpeningAnimation({ onBreak, ...animationProps }: OpeningAnimationProps) {
  // A fade-in would show the reader's text before the envelope covers it.
  return (
    <EnvelopeAnimation
      {...animationProps}
      timeline={OPENING_TIMELINE}
      fadesIn={false}
      onImpact={onBreak}
    />
  );
}
