import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Envelope } from "@/components/Envelope";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

/** docs/privacy.md states the same facts. Change both together. */
const FACTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "eye-off-outline",
    title: "No analytics, no server",
    text: "There is no account and no tracking. We never receive your letters, check-ins or photos.",
  },
  {
    icon: "cloud-upload-outline",
    title: "Backups go only to your storage",
    text: "Your cloud drive, your WebDAV server or a file you export. We have no access to any of them.",
  },
  {
    icon: "map-outline",
    title: "Maps come from Apple or Google",
    text: "Opening a map contacts Apple on an iPhone, or Google on Android, for the area on screen.",
  },
  {
    icon: "card-outline",
    title: "Purchases go through the store",
    text: "The App Store or Google Play takes the payment, and the app asks it whether you are a member. We never see your card.",
  },
  {
    icon: "phone-portrait-outline",
    title: "An iPhone’s own backup includes your journal",
    text: "That is the backup your iPhone makes to iCloud or a computer. Android’s own backup leaves it out.",
  },
  {
    icon: "hourglass-outline",
    title: "A seal is a promise the app keeps",
    text: "It follows your phone’s clock, so moving the date forward opens date letters early. Backups hold sealed letters in full.",
  },
];

export function PrivacyScreen() {
  const isLargeText = useIsLargeText();

  return (
    <Screen header={<ScreenHeader leading="back" overline="Dear Later" title="Privacy" />}>
      <Card style={styles.summary}>
        <EmptyState
          illustration={<Envelope kind="date" state="sealed" width={116} />}
          title="Your journal is yours"
          message="What you write stays on this phone, unless you back it up or share it."
        />
      </Card>
      <RowGroup>
        {FACTS.map(({ icon, title, text }) => (
          <View key={icon} style={styles.fact}>
            {!isLargeText && <IconTile icon={icon} />}
            <View style={styles.factText}>
              <AppText role="heading" variant="bodyStrong">
                {title}
              </AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.xs },
  fact: { flexDirection: "row", gap: SPACING.md, paddingVertical: 14 },
  factText: { flex: 1, gap: 2 },
});
