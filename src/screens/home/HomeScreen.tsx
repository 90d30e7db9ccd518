import { router } from "expo-router";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Envelope } from "@/components/Envelope";
import { FooterActions } from "@/components/FooterActions";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatDate } from "@/domain/dates";
import { useQuery } from "@/hooks/useQuery";
import { getHomeSummary } from "@/services/letters/homeSummary";
import { useToday } from "@/state/today";

import { HomeHero } from "./HomeHero";
import { UpcomingLetters } from "./UpcomingLetters";
import { BackupFailureNotice } from "../backup/cloud/BackupFailureNotice";
import { CheckInCard } from "../journal/CheckInCard";
import { OnThisDayCard } from "../journal/OnThisDayCard";

export function HomeScreen() {
  const today = useToday();
  const summary = useQuery(getHomeSummary);

  const header = (
    <ScreenHeader
      leading="menu"
      leadingBadge={summary.data?.counts.unlocked}
      overline={formatDate(today, "weekdayDayMonth")}
      title="Dear Later"
      trailing={
        <IconButton icon="search-outline" label="Search" onPress={() => router.push("/search")} />
      }
    />
  );

  const footer = (
    <FooterActions>
      <Button
        label="Check in"
        icon="happy-outline"
        variant="secondary"
        onPress={() => router.push("/check-in")}
      />
      <Button label="Write letter" icon="create-outline" onPress={() => router.push("/compose")} />
    </FooterActions>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={summary}>
        {({ counts, featuredLetter, upcomingLetters }) => (
          <>
            {featuredLetter ? <HomeHero letter={featuredLetter} counts={counts} /> : <EmptyHero />}
            <BackupFailureNotice />
            <CheckInCard />
            <UpcomingLetters letters={upcomingLetters} />
            <OnThisDayCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EmptyHero() {
  return (
    <Card>
      <EmptyState
        illustration={<Envelope kind="mood" state="unlocked" width={180} />}
        title="Write your first letter to the future."
        message="Seal it until a date, a mood or a goal. It stays on this phone."
      />
    </Card>
  );
}
