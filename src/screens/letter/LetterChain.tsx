import { useCallback } from "react";

import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { formatLetterStatus } from "@/domain/letterLabels";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getLetterChain } from "@/services/letters/listLetters";
import { useToday } from "@/state/today";

import { LetterRow } from "../letters/LetterRow";

/** Lists the letters that `letterId` answers and its replies. Renders nothing if it has neither. */
export function LetterChain({ letterId }: { letterId: string }) {
  const today = useToday();
  const {
    data: letters,
    error,
    retry,
  } = useQuery(
    useCallback((context: ServiceContext) => getLetterChain(context, letterId), [letterId]),
  );

  if (error) {
    const action = { label: "Try again", onPress: retry };
    return <Notice tone="error" message="The linked letters didn’t load." action={action} />;
  }
  if (!letters || letters.length < 2) return null;

  const currentIndex = letters.findIndex((letter) => letter.id === letterId);

  return (
    <>
      <SectionLabel>Your correspondence</SectionLabel>
      <RowGroup>
        {letters.map((letter, index) =>
          index === currentIndex ? (
            <LetterRow
              key={letter.id}
              letter={letter}
              caption="You’re reading this one"
              isCurrent
            />
          ) : (
            <LetterRow
              key={letter.id}
              letter={letter}
              caption={formatLetterStatus(letter, today)}
              detail={index < currentIndex ? "Earlier" : "Reply"}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
