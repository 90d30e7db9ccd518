import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Envelope } from "@/components/Envelope";
import { PagedList } from "@/components/PagedList";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import type { LetterSummary } from "@/domain/letter";
import { formatLetterAge } from "@/domain/relativeDates";
import { formatCount } from "@/domain/text";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { getLetterCounts } from "@/services/letters/readLetters";
import { getReviewPage } from "@/services/letters/reviewLetters";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { ReadAgainCard } from "./ReadAgainCard";
import { LetterRow } from "../letters/LetterRow";

export function ReviewScreen() {
  const today = useToday();
  const counts = useQuery(getLetterCounts).data;
  const letters = usePagedQuery(getReviewPage);
  const overline = counts?.unlocked
    ? formatCount(counts.unlocked, "unread letter")
    : "From your past self";

  function renderLetter({ item: letter, index }: { item: LetterSummary; index: number }) {
    const isUnread = letter.state === "unlocked";
    const startsSection = letters.items?.[index - 1]?.state !== letter.state;
    return (
      <View style={styles.item}>
        {startsSection && (
          <SectionLabel>{isUnread ? "Ready to open" : "Already read"}</SectionLabel>
        )}
        <RowGroup>
          <LetterRow
            letter={letter}
            caption={formatLetterAge(letter.sealedDate ?? today, today)}
            detail={isUnread ? "Unread" : undefined}
          />
        </RowGroup>
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader leading="menu" overline={overline} title="Review" />}
    >
      <PagedList
        query={letters}
        header={
          counts?.read ? (
            <ReadAgainCard readCount={counts.read} isPrimary={counts.unlocked === 0} />
          ) : null
        }
        rowGap={SPACING.sm}
        keyExtractor={(letter) => letter.id}
        renderItem={renderLetter}
        empty={<NothingToReview sealedCount={counts?.sealed ?? 0} />}
      />
    </Screen>
  );
}

function NothingToReview({ sealedCount }: { sealedCount: number }) {
  const hasSealedLetters = sealedCount > 0;

  return (
    <EmptyState
      illustration={<Envelope kind="event" state="sealed" width={180} reservesFlapSpace />}
      title="Nothing to read yet"
      message={
        hasSealedLetters
          ? `You have ${formatCount(sealedCount, "sealed letter")}. Letters arrive here when they unlock.`
          : "Seal a letter, and it arrives here when it unlocks."
      }
      action={
        hasSealedLetters
          ? {
              label: "See sealed letters",
              variant: "secondary",
              onPress: () => router.navigate("/letters?state=sealed"),
            }
          : {
              label: "Write letter",
              icon: "create-outline",
              onPress: () => router.push("/compose"),
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.cardGap },
});
