import { router } from "expo-router";
import { useCallback } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Envelope } from "@/components/Envelope";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { LetterSummary } from "@/domain/letter";
import { formatLetterStatus, LETTER_KIND_NAMES } from "@/domain/letterLabels";
import type { PageRequest } from "@/domain/page";
import type { Settings } from "@/domain/settings";
import { formatCount } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import type { ServiceContext } from "@/services/context";
import { getLetterPage, type CreationCursor } from "@/services/letters/listLetters";
import { getLetterCounts } from "@/services/letters/readLetters";
import { updateSettings } from "@/services/settings/settings";
import { useSettings } from "@/state/settings";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { LetterFilters } from "./LetterFilters";
import { LetterRow } from "./LetterRow";
import { useLetterFilter } from "./useLetterFilter";
import { useWallLayout } from "./useWallLayout";
import { WallEnvelope } from "./WallEnvelope";

const VIEW_OPTIONS = [
  { value: "wall", label: "Wall", icon: "grid-outline" },
  { value: "list", label: "List", icon: "list-outline" },
] as const;

export function LettersScreen() {
  const context = useServiceContext();
  const today = useToday();
  const view = useSettings((settings) => settings.lettersView);
  const { columnCount, envelopeWidth } = useWallLayout();
  const [filter, setFilter] = useLetterFilter();
  const totalCount = useQuery(getLetterCounts).data?.total;
  const letters = usePagedQuery(
    useCallback(
      (queryContext: ServiceContext, request: PageRequest<CreationCursor>) =>
        getLetterPage(queryContext, filter, request),
      [filter],
    ),
  );
  const changeView = useAction((lettersView: Settings["lettersView"]) =>
    updateSettings(context, { lettersView }),
  );

  function renderLetter({ item: letter }: { item: LetterSummary }) {
    const caption = formatLetterStatus(letter, today);
    if (view === "wall") {
      return <WallEnvelope letter={letter} caption={caption} width={envelopeWidth} />;
    }
    return (
      <RowGroup>
        <LetterRow letter={letter} caption={caption} detail={LETTER_KIND_NAMES[letter.kind]} />
      </RowGroup>
    );
  }

  const controls = (
    <>
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={changeView.run}
      />
      <LetterFilters filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen isScrollable={false} header={<LettersHeader totalCount={totalCount} />}>
      <PagedList
        query={letters}
        header={totalCount ? controls : null}
        numColumns={view === "wall" ? columnCount : 1}
        rowGap={view === "wall" ? SPACING.cardGap : SPACING.sm}
        keyExtractor={(letter) => letter.id}
        renderItem={renderLetter}
        empty={
          totalCount ? (
            <NoMatches onClear={() => setFilter({ kind: null, state: null })} />
          ) : (
            <NoLetters />
          )
        }
      />
    </Screen>
  );
}

function LettersHeader({ totalCount }: { totalCount: number | undefined }) {
  return (
    <ScreenHeader
      leading="menu"
      overline={totalCount ? formatCount(totalCount, "letter") : "From you"}
      title="Letters"
      trailing={
        <>
          <IconButton icon="search-outline" label="Search" onPress={() => router.push("/search")} />
          <IconButton
            icon="add"
            label="New letter"
            variant="primary"
            onPress={() => router.push("/compose")}
          />
        </>
      }
    />
  );
}

function NoLetters() {
  return (
    <EmptyState
      illustration={<Envelope kind="date" state="sealed" width={180} reservesFlapSpace />}
      title="No letters yet"
      message="Every letter you write waits here until its day, its mood or its goal arrives."
      action={{
        label: "Write letter",
        icon: "create-outline",
        variant: "secondary",
        onPress: () => router.push("/compose"),
      }}
    />
  );
}

function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon="funnel-outline"
      title="No letters match"
      message="None of your letters fit these filters."
      action={{ label: "Show all letters", variant: "secondary", onPress: onClear }}
    />
  );
}
