import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { localDateSchema } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getEntry } from "@/services/entries/readEntries";

import { EntryForm } from "./EntryForm";

export function CheckInScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();

  if (id) return <StoredEntryEditor key={id} id={id} />;
  return <EntryForm entry={null} initialDate={localDateSchema.safeParse(date).data ?? null} />;
}

function StoredEntryEditor({ id }: { id: string }) {
  const query = useQuery(useCallback((context: ServiceContext) => getEntry(context, id), [id]));
  // The first result is kept, so that a later query cannot unmount the form and its edits.
  const [entry, setEntry] = useState<Entry | null>(null);
  if (!entry && query.data) setEntry(query.data);

  if (entry) return <EntryForm entry={entry} initialDate={entry.date} />;
  return (
    <Screen header={<ScreenHeader leading="close" title="Check-in" />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="happy-outline"
            title="This check-in is no longer here"
            message="It may have been deleted."
          />
        )}
      </QueryView>
    </Screen>
  );
}
