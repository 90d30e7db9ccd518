import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { formatCoordinates, type Coordinates } from "@/domain/coordinates";
import { getErrorCode, getErrorMessage, toError } from "@/domain/errors";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { useAdapters } from "@/platform/AdaptersContext";
import { getRecentLocation } from "@/services/entries/readEntries";
import { SPACING } from "@/theme/tokens";

import { LocationPicker } from "../map/LocationPicker";

interface LocationFieldProps {
  value: Coordinates | null;
  onChange(value: Coordinates | null): void;
  isLocating: boolean;
  onLocatingChange(isLocating: boolean): void;
}

export function LocationField(props: LocationFieldProps) {
  const { value, onChange, isLocating, onLocatingChange } = props;
  const { location, system } = useAdapters();
  // If this query fails, the picker starts on the world map, as it does in an empty journal.
  const { data: recentLocation } = useQuery(getRecentLocation);
  const [error, setError] = useState<Error | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openSettings = useAction(() => system.openSettings());
  // The native request cannot be cancelled, so the result of a superseded one is dropped.
  const activeRequest = useRef<Promise<Coordinates> | null>(null);

  function endRequest(): void {
    activeRequest.current = null;
    onLocatingChange(false);
  }

  function setLocation(coordinates: Coordinates | null): void {
    endRequest();
    setError(null);
    onChange(coordinates);
  }

  function requestPosition(): void {
    const request = location.getCurrentPosition();
    activeRequest.current = request;
    setError(null);
    onLocatingChange(true);
    request.then(
      (coordinates) => {
        if (activeRequest.current === request) setLocation(coordinates);
      },
      (requestError: unknown) => {
        if (activeRequest.current !== request) return;
        endRequest();
        setError(toError(requestError));
      },
    );
  }

  return (
    <View style={styles.field}>
      <SectionLabel>Place</SectionLabel>
      {error && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={
            getErrorCode(error) === "LOCATION_PERMISSION_DENIED"
              ? { label: "Open Settings", onPress: openSettings.run }
              : undefined
          }
        />
      )}
      {value ? (
        <ChipRow>
          <Chip
            icon="location-outline"
            label={formatCoordinates(value)}
            accessibilityLabel={`Change place, ${formatCoordinates(value)}`}
            isSelected
            onPress={() => setIsPickerOpen(true)}
          />
          <Chip
            icon="close-outline"
            label="Remove"
            accessibilityLabel="Remove place"
            onPress={() => setLocation(null)}
          />
        </ChipRow>
      ) : (
        <ChipRow>
          <Chip
            icon="navigate-outline"
            label={isLocating ? "Finding you…" : "Current position"}
            accessibilityLabel={isLocating ? "Finding you. Cancel" : "Current position"}
            trailingIcon={isLocating ? "close-outline" : undefined}
            onPress={isLocating ? endRequest : requestPosition}
          />
          <Chip icon="map-outline" label="Pick on map" onPress={() => setIsPickerOpen(true)} />
        </ChipRow>
      )}
      {isPickerOpen && (
        <LocationPicker
          initialValue={value}
          initialCenter={recentLocation ?? null}
          onConfirm={setLocation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
