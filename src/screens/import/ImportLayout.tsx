import type { ReactNode } from "react";

import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

interface ImportLayoutProps {
  overline?: string;
  title?: string;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function ImportLayout({
  overline = "From Daylio",
  title = "Import",
  ...screenProps
}: ImportLayoutProps) {
  return (
    <Screen
      {...screenProps}
      header={<ScreenHeader leading="back" overline={overline} title={title} />}
    />
  );
}
