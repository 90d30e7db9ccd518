import { Pressable, Text } from "react-native";

import type { Coordinates } from "@/domain/coordinates";
import type { LocationAdapters, LocationMapProps } from "@/platform/location/types";

/** A button named "Map" that shows its marker and center as text. Pressing it picks 48.8584, 2.2945. */
function StubMap({ coordinates, initialCenter, onPick }: LocationMapProps) {
  return (
    <Pressable
      role="button"
      aria-label="Map"
      onPress={() => onPick?.({ latitude: 48.8584, longitude: 2.2945 })}
    >
      {coordinates && <Text>{`Marker at ${coordinates.latitude}, ${coordinates.longitude}`}</Text>}
      {initialCenter && (
        <Text>{`Center at ${initialCenter.latitude}, ${initialCenter.longitude}`}</Text>
      )}
    </Pressable>
  );
}

export function createTestLocationAdapters() {
  return {
    location: {
      getCurrentPosition: jest.fn(async (): Promise<Coordinates> => ({
        latitude: 52.3731,
        longitude: 4.8962,
      })),
      Map: StubMap as LocationAdapters["location"]["Map"],
    },
  } satisfies LocationAdapters;
}
