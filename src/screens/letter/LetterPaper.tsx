import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { RichTextView } from "@/components/richText/RichTextView";
import { formatDate, type LocalDate } from "@/domain/dates";
import type { ReadableLetter } from "@/domain/letter";
import { MOODS } from "@/domain/moods";
import { isRightToLeftText } from "@/domain/textDirection";
import { SPACING } from "@/theme/tokens";

import { PhotoGallery } from "../attachments/PhotoGallery";

export function LetterPaper({ letter }: { letter: ReadableLetter }) {
  const { title, sealedDate, firstReadDate, unlockMood, goalText, body } = letter;

  return (
    <Card variant="paper" style={styles.paper}>
      <View style={styles.heading}>
        <AppText
          variant="paperTitle"
          align={isRightToLeftText(title) ? "right" : "left"}
          selectable
        >
          {title}
        </AppText>
        <View>
          <View style={styles.dates}>
            {sealedDate && <DateCaption label="Written" date={sealedDate} />}
            {firstReadDate && <DateCaption label="Opened" date={firstReadDate} />}
          </View>
          {unlockMood && (
            <Caption text={`For when you feel ${unlockMood} ${MOODS[unlockMood].emoji}`} />
          )}
          {goalText ? <Caption text={`Goal reached: ${goalText}`} /> : null}
        </View>
      </View>
      <Divider />
      <RichTextView html={body} />
      <PhotoGallery attachments={letter.attachments} />
    </Card>
  );
}

function DateCaption({ label, date }: { label: string; date: LocalDate }) {
  return <Caption text={`${label} ${formatDate(date, "short")}`} />;
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  paper: { gap: SPACING.lg },
  heading: { gap: SPACING.sm },
  dates: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
});
