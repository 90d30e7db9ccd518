import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";

import { Backdrop } from "@/components/Backdrop";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { getErrorMessage, toError } from "@/domain/errors";
import { ServicesContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import type { ServiceContext } from "@/services/context";
import { launchJournal } from "@/services/launch";
import { FONT_SOURCES } from "@/theme/fonts";

import { connectStores } from "./connectStores";

/** Opens the journal behind the splash screen. `children` mount only once it is open. */
export function JournalProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [context, setContext] = useState<ServiceContext | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const launch = launchJournal(adapters).then(
      (result) => {
        const disconnectStores = connectStores(result);
        setContext(result.context);
        return disconnectStores;
      },
      (launchError: unknown) => setError(toError(launchError)),
    );
    return () => void launch.then((disconnectStores) => disconnectStores?.());
  }, [adapters, attemptCount]);

  // The system font is a usable fallback, so a font error does not block the journal.
  const isReady = (areFontsLoaded || fontError !== null) && (context !== null || error !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  function retryLaunch(): void {
    setError(null);
    setAttemptCount((count) => count + 1);
  }

  if (!isReady) return <Backdrop />;
  if (context) return <ServicesContext value={context}>{children}</ServicesContext>;
  return (
    <Screen>
      <ErrorState
        title="Your journal didn’t open"
        message={getErrorMessage(error)}
        retryLabel="Retry"
        onRetry={retryLaunch}
      />
    </Screen>
  );
}
