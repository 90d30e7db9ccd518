import Constants from "expo-constants";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import { SettingsRow } from "@/components/SettingsRow";
import { DeleteAllDataRow } from "@/screens/backup/DeleteAllDataRow";
import { ReadableExportRow } from "@/screens/export/ReadableExportRow";
import { SPACING } from "@/theme/tokens";

import { AppearanceControl } from "./AppearanceControl";
import { AppLockRow } from "./AppLockRow";
import { NotificationSettings } from "./NotificationSettings";

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader leading="menu" overline="Dear Later" title="Settings" />}>
      <SectionLabel>Notifications</SectionLabel>
      <NotificationSettings />

      <SectionLabel>Appearance</SectionLabel>
      <AppearanceControl />

      <SectionLabel>Privacy and security</SectionLabel>
      <RowGroup>
        <AppLockRow />
        <SettingsRow
          icon="shield-checkmark-outline"
          title="Privacy"
          status="No account, no tracking, no server"
          onPress={() => router.push("/privacy")}
        />
      </RowGroup>

      <SectionLabel>Your data</SectionLabel>
      <RowGroup>
        <SettingsRow
          icon="download-outline"
          title="Import from Daylio"
          status="Add check-ins from a CSV file"
          onPress={() => router.push("/import")}
        />
        <ReadableExportRow />
        <DeleteAllDataRow />
      </RowGroup>

      <AppText variant="caption" color="textSecondary" align="center" style={styles.version}>
        Dear Later {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACING.sm } });
