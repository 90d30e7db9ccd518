import { Redirect, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useState } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { toError } from "@/domain/errors";
import { useServiceContext } from "@/hooks/useServiceContext";

import { ComposeForm } from "./ComposeForm";
import { type ComposeParams, type ComposeSource, loadComposeSource } from "./loadComposeSource";

export function ComposeScreen() {
  const { id, replyTo, unlockDate } =
    useLocalSearchParams<Partial<Record<keyof ComposeParams, string>>>();

  // A deep link can change the parameters of this route; the key then starts a new form.
  return (
    <ComposeLoader
      key={`${id}/${replyTo}/${unlockDate}`}
      id={id}
      replyTo={replyTo}
      unlockDate={unlockDate}
    />
  );
}

/** Loads only on demand: the form owns the draft, and `useQuery` would load after each autosave. */
function ComposeLoader({ id: initialId, replyTo, unlockDate }: ComposeParams) {
  const context = useServiceContext();
  const [id, setId] = useState(initialId);
  const [source, setSource] = useState<ComposeSource>();
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (source || error) return;
    loadComposeSource(context, { id, replyTo, unlockDate }).then(setSource, (thrown) =>
      setError(toError(thrown)),
    );
  }, [context, error, id, replyTo, source, unlockDate]);

  const reloadDraft = useCallback((draftId: string) => {
    setId(draftId);
    setSource(undefined);
  }, []);

  if (source?.type === "editable") {
    return <ComposeForm source={source} onExternalChange={reloadDraft} />;
  }

  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <QueryView query={{ data: source, error, retry: () => setError(null) }}>
        {(letter) => <Redirect href={{ pathname: "/letter/[id]", params: { id: letter.id } }} />}
      </QueryView>
    </Screen>
  );
}
