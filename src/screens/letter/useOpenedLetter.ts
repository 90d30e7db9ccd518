import { useEffect, useState } from "react";

import { toError } from "@/domain/errors";
import type { ReadableLetter } from "@/domain/letter";
import type { Query } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { openLetter } from "@/services/letters/readLetters";

type OpenResult = Omit<Query<ReadableLetter>, "retry">;

const PENDING_RESULT: OpenResult = { data: undefined, error: null };

/** Calls `openLetter` once per mount. It commits a write, so `useQuery` would repeat it forever. */
export function useOpenedLetter(id: string): Query<ReadableLetter> {
  const context = useServiceContext();
  const [result, setResult] = useState(PENDING_RESULT);
  const shouldOpen = result === PENDING_RESULT;

  useEffect(() => {
    if (!shouldOpen) return;
    openLetter(context, id).then(
      (data) => setResult({ data, error: null }),
      (error: unknown) => setResult({ data: undefined, error: toError(error) }),
    );
  }, [context, id, shouldOpen]);

  return { ...result, retry: () => setResult(PENDING_RESULT) };
}
