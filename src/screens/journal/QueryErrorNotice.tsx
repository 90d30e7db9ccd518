import { Notice } from "@/components/Notice";
import { getErrorMessage } from "@/domain/errors";

interface QueryErrorNoticeProps {
  title?: string;
  error: Error;
  onRetry(): void;
}

/** The error state of a query that fills only part of a screen. */
export function QueryErrorNotice({ title, error, onRetry }: QueryErrorNoticeProps) {
  const action = { label: "Try again", onPress: onRetry };
  return <Notice tone="error" title={title} message={getErrorMessage(error)} action={action} />;
}
