import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { formatDayAndMonth } from "@/domain/dates";
import type { LetterSummary } from "@/domain/letter";
import { formatTimeUntil } from "@/domain/relativeDates";
import { useToday } from "@/state/today";

import { LetterRow } from "../letters/LetterRow";

export function UpcomingLetters({ letters }: { letters: LetterSummary[] }) {
  const today = useToday();
  if (letters.length === 0) return null;

  return (
    <>
      <SectionLabel>Opening next</SectionLabel>
      <RowGroup>
        {letters.map(
          (letter) =>
            letter.unlockDate && (
              <LetterRow
                key={letter.id}
                letter={letter}
                caption={formatDayAndMonth(letter.unlockDate, today)}
                detail={formatTimeUntil(letter.unlockDate, today)}
              />
            ),
        )}
      </RowGroup>
    </>
  );
}
