import type { ReactNode } from "react";

import { getErrorMessage } from "@/domain/errors";

import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; retry: () => void };
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query`, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.retry} />;
  }
  if (query.data === undefined) return <LoadingState />;

  return children(query.data);
}
