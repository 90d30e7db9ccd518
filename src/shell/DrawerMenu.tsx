import { useDrawerStatus, type DrawerContentComponentProps } from "expo-router/drawer";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Divider } from "@/components/Divider";
import { Envelope } from "@/components/Envelope";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { useQuery } from "@/hooks/useQuery";
import { getLetterCounts } from "@/services/letters/readLetters";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES, SPACING } from "@/theme/tokens";

interface DrawerLink {
  routeName: string;
  label: string;
  icon: IconName;
}

const JOURNAL_LINKS: DrawerLink[] = [
  { routeName: "index", label: "Home", icon: "home-outline" },
  { routeName: "letters", label: "Letters", icon: "mail-outline" },
  { routeName: "review", label: "Review", icon: "mail-open-outline" },
  { routeName: "calendar", label: "Calendar", icon: "calendar-outline" },
  { routeName: "timeline", label: "Timeline", icon: "time-outline" },
];

const APP_LINKS: DrawerLink[] = [
  { routeName: "backup", label: "Backup", icon: "cloud-upload-outline" },
  { routeName: "membership", label: "Membership", icon: "star-outline" },
  { routeName: "settings", label: "Settings", icon: "settings-outline" },
];

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const unreadCount = useQuery(getLetterCounts).data?.unlocked ?? 0;
  const currentRouteName = state.routes[state.index]?.name;

  function renderLink({ routeName, label, icon }: DrawerLink) {
    const isCurrent = routeName === currentRouteName;
    const badgeCount = routeName === "review" ? unreadCount : 0;
    return (
      <PressableScale
        key={routeName}
        role="link"
        label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
        aria-selected={isCurrent}
        onPress={() => (isCurrent ? navigation.closeDrawer() : navigation.navigate(routeName))}
        style={[styles.link, isCurrent && { backgroundColor: colors.fill }]}
      >
        <Icon name={icon} size={22} />
        <AppText variant="button" style={styles.label}>
          {label}
        </AppText>
        {badgeCount > 0 && <Badge count={badgeCount} />}
      </PressableScale>
    );
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <View style={styles.brand}>
        <Envelope kind="mood" state="sealed" width={72} />
        <View>
          <AppText variant="headline">Dear Later</AppText>
          <AppText variant="caption" color="textSecondary">
            Everything stays on this phone
          </AppText>
        </View>
      </View>
      {JOURNAL_LINKS.map(renderLink)}
      <Divider style={styles.divider} />
      {APP_LINKS.map(renderLink)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14 },
  brand: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: SIZES.button,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  label: { flex: 1 },
  divider: { marginHorizontal: SPACING.md, marginVertical: 10 },
});
