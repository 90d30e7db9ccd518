import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { formatDate, toLocalDate, type Instant } from "@/domain/dates";
import type { MembershipStatus } from "@/domain/entitlement";
import { SPACING, type ColorToken } from "@/theme/tokens";

import { MediaEnvelope } from "./MediaEnvelope";

/** In a shorter window, the illustration would push the plans off the first screen. */
const MIN_ILLUSTRATED_HEIGHT = 720;

interface StatusText {
  overline: string;
  color: ColorToken;
  title: string;
  message: string;
}

const PENDING_TEXT: StatusText = {
  overline: "Purchase pending",
  color: "warning",
  title: "Waiting for approval",
  message: "Your membership starts by itself once the purchase goes through.",
};

/** Uses no-break spaces, so the date stays on one line. */
function formatDay(instant: Instant): string {
  return formatDate(toLocalDate(instant), "long").replace(/ /g, "\u00a0");
}

function getStatusText(status: MembershipStatus, isPurchasePending: boolean): StatusText {
  if (status.type === "member") {
    return {
      overline: "Active",
      color: "success",
      title: "You’re a member",
      message: status.periodEndsAt
        ? `Thank you. Your current period runs until ${formatDay(status.periodEndsAt)}.`
        : "Thank you for supporting Dear Later.",
    };
  }
  if (status.type === "offlineGrace") {
    return {
      overline: "Offline",
      color: "warning",
      title: "You’re a member",
      message: `The store can’t be reached. Go online by ${formatDay(status.graceEndsAt)} to keep your benefits.`,
    };
  }
  if (isPurchasePending) return PENDING_TEXT;
  if (status.type === "unconfirmed") {
    return {
      overline: "Not confirmed",
      color: "warning",
      title: "Your membership is paused",
      message: "Go online so the store can confirm it. Everything you attached still opens.",
    };
  }
  if (status.type === "lapsed") {
    return {
      overline: "Free plan",
      color: "textSecondary",
      title: "Your membership has ended",
      message: "Everything you attached stays yours to open, play and share.",
    };
  }
  return {
    overline: "You’re on the free plan",
    color: "textSecondary",
    title: "Send more than words",
    message: "Let future you hear and see today.",
  };
}

interface StatusCardProps {
  status: MembershipStatus;
  isPurchasePending: boolean;
}

export function StatusCard({ status, isPurchasePending }: StatusCardProps) {
  const { overline, color, title, message } = getStatusText(status, isPurchasePending);
  const isIllustrationVisible = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <Card style={styles.card}>
      {isIllustrationVisible && <MediaEnvelope />}
      <View aria-live="polite" style={styles.text}>
        <AppText variant="overline" color={color} align="center">
          {overline}
        </AppText>
        <AppText variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.lg },
  text: { alignSelf: "stretch", gap: SPACING.xs },
});
