import { AppText } from "@/components/AppText";

export function FieldError({ message }: { message: string | null }) {
  if (message === null) return null;

  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
