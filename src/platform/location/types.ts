import type { ComponentType } from "react";

import type { Coordinates } from "@/domain/coordinates";

export interface LocationMapProps {
  /** The marker's position, which the camera follows. Null shows no marker. */
  coordinates: Coordinates | null;
  /** The camera's first position when there is no marker. Without it, the map shows the world. */
  initialCenter?: Coordinates | null | undefined;
  colorScheme: "light" | "dark";
  /** Makes the map a picker. Called with the point that the user tapped. */
  onPick?: ((coordinates: Coordinates) => void) | undefined;
}

export interface LocationAdapters {
  location: {
    /**
     * Asks for permission if needed. Rejects with `LOCATION_PERMISSION_DENIED`,
     * `LOCATION_SERVICES_OFF`, `LOCATION_TIMEOUT` or `LOCATION_UNAVAILABLE`.
     */
    getCurrentPosition(): Promise<Coordinates>;
    /** Fills its parent, and may suspend while it loads. Null when the build cannot show a map. */
    Map: ComponentType<LocationMapProps> | null;
  };
}
