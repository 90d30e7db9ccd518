import { EmptyState } from "./EmptyState";
import type { PressHandler } from "./usePressGuard";

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: PressHandler;
  retryLabel?: string;
}

export function ErrorState({
  title = "That didn’t load",
  message,
  onRetry,
  retryLabel = "Try again",
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: retryLabel, icon: "refresh-outline", onPress: onRetry }}
    />
  );
}
