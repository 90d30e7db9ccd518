import type { CSSProperties, MouseEvent } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { Coordinates } from "@/domain/coordinates";
import { AppError } from "@/domain/errors";
import type { LocationAdapters, LocationMapProps } from "@/platform/location/types";

const MARKER_SIZE = 36;
const MAP_COLORS = {
  light: { water: "#DCE8F2", line: "#C3D3E1" },
  dark: { water: "#1C2D42", line: "#2B405A" },
};

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      (error) => {
        const isDenied = error.code === error.PERMISSION_DENIED;
        const code = isDenied ? "LOCATION_PERMISSION_DENIED" : "LOCATION_UNAVAILABLE";
        reject(new AppError(code, `geolocation failed with code ${error.code}`));
      },
      { timeout: 15_000 },
    );
  });
}

/** An equirectangular grid of the whole world, without tiles. */
function GridMap({ coordinates, colorScheme, onPick }: LocationMapProps) {
  const { water, line } = MAP_COLORS[colorScheme];
  const mapStyle: CSSProperties = {
    position: "absolute",
    inset: 0,
    padding: 16,
    backgroundColor: water,
    backgroundImage: `linear-gradient(${line} 1px, transparent 1px), linear-gradient(90deg, ${line} 1px, transparent 1px)`,
    backgroundSize: "12.5% 12.5%",
  };

  function handleClick(event: MouseEvent<HTMLDivElement>): void {
    const bounds = event.currentTarget.getBoundingClientRect();
    onPick?.({
      latitude: 90 - ((event.clientY - bounds.top) / bounds.height) * 180,
      longitude: ((event.clientX - bounds.left) / bounds.width) * 360 - 180,
    });
  }

  return (
    <div role="img" aria-label="Map" style={mapStyle} onClick={handleClick}>
      <AppText variant="caption">On a phone, this is the system map.</AppText>
      {coordinates && (
        <div
          style={{
            position: "absolute",
            left: `${(coordinates.longitude + 180) / 3.6}%`,
            top: `${(90 - coordinates.latitude) / 1.8}%`,
            transform: "translate(-50%, -100%)",
          }}
        >
          <Icon name="location" size={MARKER_SIZE} color="accent" />
        </div>
      )}
    </div>
  );
}

export function createBrowserLocationAdapters(): LocationAdapters {
  return { location: { getCurrentPosition, Map: GridMap } };
}
