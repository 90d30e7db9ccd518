import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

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

import { MapFrame } from "./MapFrame";

const FIELDS: { axis: Axis; label: string; placeholder: string }[] = [
  { axis: "latitude", label: "Latitude", placeholder: "52.37" },
  { axis: "longitude", label: "Longitude", placeholder: "4.90" },
];

interface LocationPickerProps {
  initialValue: Coordinates | null;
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
function PickerContent({ initialValue, onConfirm, onClose }: LocationPickerProps) {
  const { Map } = useAdapters().location;
  const [texts, setTexts] = useState<CoordinateTexts>(
    initialValue ? toCoordinateTexts(initialValue) : { latitude: "", longitude: "" },
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const coordinates = parseCoordinates(texts);

  function confirmSelection(): void {
    setHasSubmitted(true);
    if (!coordinates) return;
    onConfirm(coordinates);
    onClose();
  }

  function getFieldError(axis: Axis): string | null {
    if (!hasSubmitted || parseDegrees(texts[axis], axis) !== null) return null;
    return `Enter a number from -${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}.`;
  }

  return (
    <Screen
      isScrollable={!Map}
      header={
        <ScreenHeader
          overline={Map ? "Tap the map" : "Type its coordinates"}
          title="Pick a place"
          trailing={<IconButton icon="close-outline" label="Close" onPress={onClose} />}
        />
      }
      footer={<Button label="Use this place" onPress={confirmSelection} />}
      contentStyle={styles.content}
    >
      {Map ? (
        <MapFrame
          Map={Map}
          coordinates={coordinates}
          onPick={(point) => setTexts(toCoordinateTexts(point))}
        />
      ) : (
        <Notice message="The map isn’t available here. Type the coordinates instead, with a minus sign for south and west." />
      )}
      <View style={styles.fields}>
        {FIELDS.map(({ axis, label, placeholder }) => (
          <View key={axis} style={styles.field}>
            <TextField
              label={label}
              placeholder={placeholder}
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
  fields: { flexDirection: "row", gap: SPACING.md },
  field: { flex: 1 },
});
