import type { LetterKind } from "@/domain/letter";

import { AppText } from "../AppText";
import { EnvelopeAnimation } from "./EnvelopeAnimation";
import { SEALING_TIMELINE } from "./pose";

interface SealingAnimationProps {
  kind: LetterKind;
  title: string;
  /** Called when the wax is stamped, unless the animation was skipped earlier. */
  onStamp?: () => void;
  /** Called once, at the end or on a tap. The caller then unmounts the animation. */
  onFinish: () => void;
}

/** Full screen: the paper slides in, the flap closes and the wax is stamped. */
export function SealingAnimation({ onStamp, ...animationProps }: SealingAnimationProps) {
  return (
    <EnvelopeAnimation
      {...animationProps}
      timeline={SEALING_TIMELINE}
      fadesIn
      onImpact={onStamp}
      caption={
        <>
          <AppText variant="overline" color="accent" align="center">
            Sealed for later
          </AppText>
          <AppText variant="paperTitle" align="center" numberOfLines={2}>
            {animationProps.title}
          </AppText>
        </>
      }
    />
  );
}
