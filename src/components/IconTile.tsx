import { StyleSheet, View } from "react-native";

import { type ColorToken, RADII, SIZES } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { useControlColors } from "./Surface";

interface IconTileProps {
  icon: IconName;
  color?: ColorToken;
}

/** The rounded square with an icon that leads a row. */
export function IconTile({ icon, color = "textPrimary" }: IconTileProps) {
  const { backgroundColor } = useControlColors();

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
