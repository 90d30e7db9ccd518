import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { joinSegments, type TextSegment } from "@/domain/search/highlight";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { HighlightedText } from "./HighlightedText";

const TAG_SEPARATOR: TextSegment = { text: " · ", isMatch: false };

interface ResultCardProps {
  thumbnail: ReactNode;
  title: TextSegment[];
  caption: string;
  snippet: TextSegment[];
  tagNames?: TextSegment[][];
  onPress: () => void;
}

export function ResultCard(props: ResultCardProps) {
  const { thumbnail, title, caption, snippet, tagNames = [], onPress } = props;
  // A snippet starts before its match, which large text would push past three lines.
  const isLargeText = useIsLargeText();
  const tags = tagNames.flatMap((name) => [TAG_SEPARATOR, ...name]).slice(1);
  const labelParts = [joinSegments(title), caption, ...[snippet, ...tagNames].map(joinSegments)];

  return (
    <Card label={labelParts.filter(Boolean).join(", ")} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        {thumbnail}
        <View style={styles.fill}>
          <HighlightedText variant="bodyStrong" segments={title} />
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {snippet.length > 0 && (
        <HighlightedText segments={snippet} numberOfLines={isLargeText ? 6 : 3} />
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          <Icon name="pricetag-outline" size={14} color="textSecondary" />
          <HighlightedText
            variant="caption"
            color="textSecondary"
            segments={tags}
            numberOfLines={2}
            style={styles.fill}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tags: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
});
