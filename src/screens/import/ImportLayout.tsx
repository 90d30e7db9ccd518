import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

interface ImportLayoutProps {
  overline?: string;
  title?: string;
  /** Shown above the footer's buttons. */
  errorMessage?: string | null;
  footer: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function ImportLayout({
  overline = "From Daylio",
  title = "Import",
  errorMessage,
  footer,
  ...screenProps
}: ImportLayoutProps) {
  return (
    <Screen
      {...screenProps}
      header={<ScreenHeader leading="back" overline={overline} title={title} />}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {footer}
        </>
      }
    />
  );
}
