import { StyleSheet, View } from "react-native";

import { MoodTile } from "@/components/MoodTile";

/** The illustration of the import flow: three fanned mood tiles. */
export function MoodTileRow() {
  return (
    <View style={styles.row}>
      <View style={styles.leftTile}>
        <MoodTile mood="calm" size={58} isSelected />
      </View>
      <MoodTile mood="joyful" size={72} isSelected />
      <View style={styles.rightTile}>
        <MoodTile mood="hopeful" size={58} isSelected />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  leftTile: { transform: [{ rotate: "-10deg" }] },
  rightTile: { transform: [{ rotate: "10deg" }] },
});
