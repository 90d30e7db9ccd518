import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import { GolosText_700Bold } from "@expo-google-fonts/golos-text/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { Literata_700Bold_Italic } from "@expo-google-fonts/literata/700Bold_Italic";

import { FONT_FAMILIES } from "./tokens";

/** The argument for expo-font's `useFonts`. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: GolosText_400Regular,
  [FONT_FAMILIES.semibold]: GolosText_600SemiBold,
  [FONT_FAMILIES.bold]: GolosText_700Bold,
  [FONT_FAMILIES.paperRegular]: Literata_400Regular,
  [FONT_FAMILIES.paperItalic]: Literata_400Regular_Italic,
  [FONT_FAMILIES.paperBold]: Literata_700Bold,
  [FONT_FAMILIES.paperBoldItalic]: Literata_700Bold_Italic,
};
