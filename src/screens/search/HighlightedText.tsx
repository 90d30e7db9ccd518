import type { ComponentProps } from "react";
import { StyleSheet, Text } from "react-native";

import { AppText } from "@/components/AppText";
import type { TextSegment } from "@/domain/search/highlight";
import { FONT_FAMILIES, MOOD_COLORS, STATIONERY_COLORS } from "@/theme/tokens";

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, "children"> {
  segments: TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps) {
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: {
    borderRadius: 4,
    backgroundColor: MOOD_COLORS.joyful,
    color: STATIONERY_COLORS.text,
    fontFamily: FONT_FAMILIES.semibold,
  },
});
