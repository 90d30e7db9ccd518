import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Overlay } from "@/components/overlay/Overlay";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { TextField } from "@/components/TextField";
import {
  MAX_DEGREES,
  parseCoordinates,
  parseDegrees,
  toCoordinateTexts,
  type Axis,
  type Coordinates,
  type CoordinateTexts,
} from "@/domain/coordinates";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { MapFrame } from "./MapFrame";

const FIELDS: { axis: Axis; label: string }[] = [
  { axis: "latitude", label: "Latitude" },
  { axis: "longitude", label: "Longitude" },
];

function formatRange(axis: Axis): string {
  return `-${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}`;
}

interface LocationPickerProps {
  initialValue: Coordinates | null;
  /** The map's first position when `initialValue` is null. */
  initialCenter: Coordinates | null;
  onConfirm(coordinates: Coordinates): void;
  /** Called on a dismissal, and after `onConfirm`. */
  onClose(): void;
}

/** A full-screen picker, open for as long as it is mounted. */
export function LocationPicker(props: LocationPickerProps) {
  return (
    <Overlay visible onClose={props.onClose}>
      <PickerContent {...props} />
    </Overlay>
  );
}

/** The fields are shown beside the map too, because a screen reader cannot tap a point. */
function PickerContent({ initialValue, initialCenter, onConfirm, onClose }: LocationPickerProps) {
  const { Map } = useAdapters().location;
  const isLargeText = useIsLargeText();
  const [texts, setTexts] = useState<CoordinateTexts>(
    initialValue ? toCoordinateTexts(initialValue) : { latitude: "", longitude: "" },
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const coordinates = parseCoordinates(texts);
  const isPointMissing = hasSubmitted && Map !== null && !texts.latitude && !texts.longitude;

  function confirmSelection(): void {
    setHasSubmitted(true);
    if (!coordinates) return;
    onConfirm(coordinates);
    onClose();
  }

  function getFieldError(axis: Axis): string | null {
    if (!hasSubmitted || isPointMissing || parseDegrees(texts[axis], axis) !== null) return null;
    return `Enter a number from ${formatRange(axis)}.`;
  }

  return (
    <Screen
      isScrollable={!Map || isLargeText}
      header={
        <ScreenHeader
          overline={Map ? "Tap the map" : "Type its coordinates"}
          title="Pick a place"
          trailing={<IconButton icon="close-outline" label="Close" onPress={onClose} />}
        />
      }
      footer={
        <>
          {isPointMissing && (
            <AppText role="alert" variant="caption" color="danger" align="center">
              Tap the map to choose a place.
            </AppText>
          )}
          <Button label="Use this place" onPress={confirmSelection} />
        </>
      }
      contentStyle={styles.content}
    >
      {Map ? (
        <View style={isLargeText ? styles.scrollingMap : styles.fill}>
          <MapFrame
            Map={Map}
            coordinates={coordinates}
            initialCenter={initialCenter}
            onPick={(point) => setTexts(toCoordinateTexts(point))}
          />
        </View>
      ) : (
        <Notice message="The map isn’t available here. Type the coordinates instead, with a minus sign for south and west." />
      )}
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {FIELDS.map(({ axis, label }) => (
          <View key={axis} style={!isLargeText && styles.fill}>
            <TextField
              label={label}
              placeholder={formatRange(axis)}
              value={texts[axis]}
              onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
              error={getFieldError(axis)}
              // The numeric keypads of iOS have no minus sign.
              keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"}
              autoCorrect={false}
              returnKeyType="done"
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  fill: { flex: 1 },
  scrollingMap: { height: 280 },
  fields: { gap: SPACING.md },
  row: { flexDirection: "row" },
});
