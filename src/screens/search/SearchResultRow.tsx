import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Envelope } from "@/components/Envelope";
import { MoodTile } from "@/components/MoodTile";
import { SectionLabel } from "@/components/SectionLabel";
import { formatDate } from "@/domain/dates";
import { formatLetterStatus } from "@/domain/letterLabels";
import { MOODS } from "@/domain/moods";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { EntryResult, LetterResult, SearchResult } from "@/services/search/searchJournal";
import { useToday } from "@/state/today";
import { SIZES, SPACING } from "@/theme/tokens";

import { ResultCard } from "./ResultCard";
import { navigateToLetter } from "../letters/navigateToLetter";

function LetterResultCard({ letter, title, snippet }: LetterResult) {
  const today = useToday();

  return (
    <ResultCard
      thumbnail={<Envelope kind={letter.kind} state={letter.state} width={SIZES.iconTile} />}
      title={title}
      caption={formatLetterStatus(letter, today)}
      snippet={snippet}
      onPress={() => navigateToLetter(letter)}
    />
  );
}

function EntryResultCard({ entry, snippet, tagNames }: EntryResult) {
  const formatTime = useTimeFormatter();

  return (
    <ResultCard
      thumbnail={<MoodTile mood={entry.mood} />}
      title={[{ text: MOODS[entry.mood].name, isMatch: false }]}
      caption={`${formatDate(entry.date, "long")} · ${formatTime(entry.createdAt)}`}
      snippet={snippet}
      tagNames={tagNames}
      onPress={() => router.push({ pathname: "/check-in", params: { id: entry.id } })}
    />
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  isFirstOfType: boolean;
}

export function SearchResultRow({ result, isFirstOfType }: SearchResultRowProps) {
  const isLetter = result.type === "letter";

  return (
    <View style={styles.row}>
      {isFirstOfType && <SectionLabel>{isLetter ? "Letters" : "Check-ins"}</SectionLabel>}
      {isLetter ? <LetterResultCard {...result} /> : <EntryResultCard {...result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
