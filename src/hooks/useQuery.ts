import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { toError } from "@/domain/errors";
import type { ServiceContext } from "@/services/context";
import { dataRevisionStore, incrementDataRevision } from "@/state/dataRevision";

import { useServiceContext } from "./useServiceContext";

export type QueryFunction<Data> = (context: ServiceContext) => Promise<Data>;

export interface Query<Data> {
  /** Undefined while the first result of the current query function is loading. */
  data: Data | undefined;
  error: Error | null;
  retry(): void;
}

interface QueryResult<Data> {
  load: QueryFunction<Data>;
  data: Data | undefined;
  error: Error | null;
}

/**
 * Runs `load`, and again when the data revision changes. A screen that is not focused waits until
 * it is. `load` must be stable: a module-level function, or the result of `useCallback`.
 */
export function useQuery<Data>(load: QueryFunction<Data>): Query<Data> {
  const context = useServiceContext();
  const [result, setResult] = useState<QueryResult<Data> | null>(null);
  const lastSuccess = useRef<{ load: QueryFunction<Data>; revision: number } | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isActive = true;

      async function runQuery(): Promise<void> {
        const { revision } = dataRevisionStore.getState();
        if (lastSuccess.current?.load === load && lastSuccess.current.revision === revision) return;
        const isLatest = () => isActive && dataRevisionStore.getState().revision === revision;
        try {
          const data = await load(context);
          if (!isLatest()) return;
          lastSuccess.current = { load, revision };
          setResult({ load, data, error: null });
        } catch (error) {
          if (!isLatest()) return;
          lastSuccess.current = null;
          setResult({ load, data: undefined, error: toError(error) });
        }
      }

      void runQuery();
      const unsubscribe = dataRevisionStore.subscribe(runQuery);
      return () => {
        isActive = false;
        unsubscribe();
      };
    }, [context, load]),
  );

  const currentResult = result?.load === load ? result : null;
  return {
    data: currentResult?.data,
    error: currentResult?.error ?? null,
    retry: incrementDataRevision,
  };
}
