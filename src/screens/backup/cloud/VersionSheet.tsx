import { Fragment, useEffect, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { EmptyState } from "@/components/EmptyState";
import { Sheet } from "@/components/overlay/Sheet";
import { QueryView } from "@/components/QueryView";
import { SettingsRow } from "@/components/SettingsRow";
import type { TargetKind } from "@/domain/cloud/targetState";
import type { StoredVersion } from "@/domain/cloud/versions";
import { formatDate, toLocalDate } from "@/domain/dates";
import { toError } from "@/domain/errors";
import { formatByteSize } from "@/domain/text";
import type { Query } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { openTarget } from "@/services/cloud/targets";

import type { TargetLabels } from "./targetLabels";

interface VersionSheetProps {
  kind: TargetKind;
  labels: TargetLabels;
  /** Receives null when the sheet is closed. */
  onResult(version: StoredVersion | null): void;
}

/** Unlike `useQuery`, it does not ask the server again after every commit. */
function useVersions(kind: TargetKind): Query<StoredVersion[]> {
  const context = useServiceContext();
  const [result, setResult] = useState<StoredVersion[] | Error>();
  const isLoading = result === undefined;

  useEffect(() => {
    if (!isLoading) return;
    const controller = new AbortController();
    const { signal } = controller;
    void openTarget(context, kind)
      .then((target) => target.list({ signal }))
      .catch(toError)
      .then((outcome) => signal.aborted || setResult(outcome));
    return () => controller.abort();
  }, [context, kind, isLoading]);

  return {
    data: result instanceof Error ? undefined : result,
    error: result instanceof Error ? result : null,
    retry: () => setResult(undefined),
  };
}

export function VersionSheet({ kind, labels, onResult }: VersionSheetProps) {
  const query = useVersions(kind);
  const formatTime = useTimeFormatter();

  function renderVersion(version: StoredVersion, index: number) {
    const { name, createdAt, sizeBytes, isEncrypted } = version;
    const details = [
      index === 0 && "Newest",
      formatByteSize(sizeBytes),
      isEncrypted && "Encrypted",
    ];
    return (
      <Fragment key={name}>
        {index > 0 && <Divider />}
        <SettingsRow
          icon={isEncrypted ? "lock-closed-outline" : "archive-outline"}
          title={`${formatDate(toLocalDate(createdAt), "short")}, ${formatTime(createdAt)}`}
          status={details.filter(Boolean).join(" · ")}
          onPress={() => onResult(version)}
        />
      </Fragment>
    );
  }

  return (
    <Sheet visible title="Choose a backup" onClose={() => onResult(null)}>
      <QueryView query={query}>
        {(versions) =>
          versions.length === 0 ? (
            <EmptyState
              icon="archive-outline"
              title="No backups here yet"
              message={`Backups saved to ${labels.destination} will be listed here.`}
            />
          ) : (
            <>
              <AppText color="textSecondary">
                You’ll see what it holds before anything is replaced.
              </AppText>
              <View>{versions.map(renderVersion)}</View>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
