import type { LocalDate } from "@/domain/dates";
import type { LetterSummary } from "@/domain/letter";
import { formatCondition, formatLetterStatus, getLetterTitle } from "@/domain/letterLabels";
import { formatLetterAge, formatTimeUntil } from "@/domain/relativeDates";

interface HeroText {
  overline: string;
  title: string;
  caption: string;
}

export function getHeroText(letter: LetterSummary, today: LocalDate): HeroText {
  const title = getLetterTitle(letter);

  switch (letter.state) {
    case "unlocked":
      return {
        overline: "Ready to open",
        title,
        caption: formatLetterAge(letter.sealedDate ?? today, today),
      };
    case "sealed":
      if (!letter.unlockDate) {
        return { overline: "Sealed and waiting", title, caption: formatCondition(letter) };
      }
      return {
        overline: "On its way",
        title: `A letter arrives ${formatTimeUntil(letter.unlockDate, today)}`,
        caption: title,
      };
    case "draft":
      return { overline: "Keep writing", title, caption: "A draft, not sealed yet" };
    case "read":
      return { overline: "All caught up", title, caption: formatLetterStatus(letter, today) };
  }
}
