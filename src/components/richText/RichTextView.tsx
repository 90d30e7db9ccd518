import { useMemo } from "react";
import { StyleSheet, Text, type TextStyle, useWindowDimensions, View } from "react-native";

import {
  getBlockText,
  parseRichText,
  type RichTextBlock,
  type RichTextSpan,
} from "@/domain/richText";
import { isRightToLeftText } from "@/domain/textDirection";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorToken, FONT_FAMILIES } from "@/theme/tokens";

import { AppText } from "../AppText";

// These values and the styles below match editor/page.css, so a letter reads as it was written.
const BLOCK_GAP = 6;
const LIST_INDENT = 28;

/** Renders a letter's body as selectable native text. */
export function RichTextView({ html }: { html: string }) {
  const blocks = useMemo(() => parseRichText(html), [html]);

  return (
    <View style={styles.blocks}>
      <BlockList blocks={blocks} color="textPrimary" />
    </View>
  );
}

function BlockList({ blocks, color }: { blocks: RichTextBlock[]; color: ColorToken }) {
  return blocks.map((block, index) => <Block key={index} block={block} color={color} />);
}

function Block({ block, color }: { block: RichTextBlock; color: ColorToken }) {
  const { colors } = useTheme();
  const isRightToLeft = isRightToLeftText(getBlockText(block));

  switch (block.type) {
    case "paragraph":
    case "heading":
      return (
        <TextBlock
          spans={block.spans}
          isHeading={block.type === "heading"}
          isRightToLeft={isRightToLeft}
          color={color}
        />
      );
    case "quote":
      return (
        <View
          style={[
            styles.blocks,
            isRightToLeft ? styles.rightQuote : styles.leftQuote,
            { borderColor: colors.accent },
          ]}
        >
          <BlockList blocks={block.blocks} color="textSecondary" />
        </View>
      );
    case "list":
      return (
        <View role="list">
          {block.items.map((blocks, index) => (
            <ListItem
              key={index}
              marker={block.isOrdered ? `${index + 1}.` : "•"}
              blocks={blocks}
              isRightToLeft={isRightToLeft}
              color={color}
            />
          ))}
        </View>
      );
  }
}

interface ListItemProps {
  marker: string;
  blocks: RichTextBlock[];
  isRightToLeft: boolean;
  color: ColorToken;
}

function ListItem({ marker, blocks, isRightToLeft, color }: ListItemProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="listitem" style={{ flexDirection: isRightToLeft ? "row-reverse" : "row" }}>
      <AppText
        variant="paperBody"
        color="textSecondary"
        style={[
          isRightToLeft ? styles.rightMarker : styles.leftMarker,
          { minWidth: LIST_INDENT * fontScale },
        ]}
      >
        {marker}
      </AppText>
      <View style={styles.listItemContent}>
        <BlockList blocks={blocks} color={color} />
      </View>
    </View>
  );
}

function getSpanStyle({ marks }: RichTextSpan, isHeading: boolean): TextStyle {
  const isBold = isHeading || marks.includes("strong");
  const uprightFamily = isBold ? FONT_FAMILIES.paperBold : FONT_FAMILIES.paperRegular;
  const italicFamily = isBold ? FONT_FAMILIES.paperBoldItalic : FONT_FAMILIES.paperItalic;
  return {
    fontFamily: marks.includes("em") ? italicFamily : uprightFamily,
    textDecorationLine: marks.includes("u") ? "underline" : "none",
  };
}

interface TextBlockProps {
  spans: RichTextSpan[];
  isHeading: boolean;
  isRightToLeft: boolean;
  color: ColorToken;
}

function TextBlock({ spans, isHeading, isRightToLeft, color }: TextBlockProps) {
  // A Text without content has no height, so a blank line holds a space.
  if (spans.length === 0) {
    return (
      <AppText aria-hidden variant="paperBody">
        {" "}
      </AppText>
    );
  }

  return (
    <AppText
      selectable
      role={isHeading ? "heading" : undefined}
      variant="paperBody"
      color={color}
      style={[isHeading && styles.heading, isRightToLeft && styles.rightToLeft]}
    >
      {spans.map((span, index) => (
        <Text key={index} style={getSpanStyle(span, isHeading)}>
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: BLOCK_GAP },
  heading: { fontSize: 20 },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
  leftQuote: { paddingLeft: 14, borderLeftWidth: 3 },
  rightQuote: { paddingRight: 14, borderRightWidth: 3 },
  leftMarker: { paddingRight: 8, textAlign: "right" },
  rightMarker: { paddingLeft: 8, textAlign: "left", writingDirection: "rtl" },
  listItemContent: { flex: 1 },
});
