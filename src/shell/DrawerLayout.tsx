import { Drawer } from "expo-router/drawer";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

import { DrawerMenu } from "./DrawerMenu";

const MAX_DRAWER_WIDTH = 304;

export function DrawerLayout() {
  const { colors } = useTheme();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width * 0.85);

  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: [styles.drawer, { width, backgroundColor: colors.sheet }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
});
