import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { LetterSummary } from "@/domain/letter";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getLetterSummary } from "@/services/letters/readLetters";

import { LetterMenu } from "./LetterMenu";
import { Reader } from "./Reader";
import { SealedLetter } from "./SealedLetter";
import { useDeleteLetter } from "./useDeleteLetter";

/** Shows what the letter's state allows, so no link can reach a sealed letter's content. */
export function LetterScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    useCallback((context: ServiceContext) => getLetterSummary(context, id), [id]),
  );
  const { requestDeletion, isDeleting } = useDeleteLetter();
  const letter = query.data;

  if (!letter) {
    return (
      <Screen header={<ScreenHeader leading="back" />}>
        <QueryView query={query}>
          {() => (isDeleting ? <LoadingState /> : <MissingLetter />)}
        </QueryView>
      </Screen>
    );
  }
  if (letter.state === "draft") return <Redirect href={{ pathname: "/compose", params: { id } }} />;

  const menu = <LetterMenu onDelete={() => requestDeletion(letter)} />;
  return <LetterContent key={id} letter={letter} menu={menu} />;
}

function LetterContent({ letter, menu }: { letter: LetterSummary; menu: ReactNode }) {
  // A letter that unlocks while its envelope is on screen stays unread until the user opens it.
  const [isOpenRequested, setIsOpenRequested] = useState(letter.state !== "sealed");

  if (letter.state === "sealed" || !isOpenRequested) {
    return <SealedLetter letter={letter} menu={menu} onOpen={() => setIsOpenRequested(true)} />;
  }
  return <Reader summary={letter} menu={menu} />;
}

function MissingLetter() {
  return (
    <EmptyState
      icon="mail-outline"
      title="This letter is no longer here"
      message="It was deleted, or a restored backup replaced it."
      action={{ label: "Go to Letters", onPress: () => router.dismissTo("/letters") }}
    />
  );
}
