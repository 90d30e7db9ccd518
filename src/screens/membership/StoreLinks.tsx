import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { SettingsRow } from "@/components/SettingsRow";
import { useAction, type Action } from "@/hooks/useAction";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

interface StoreLinksProps {
  canManage: boolean;
  restore: Action<[]>;
  isPurchasing: boolean;
}

/** The renewal terms and the links that both stores require beside a subscription. */
export function StoreLinks({ canManage, restore, isPurchasing }: StoreLinksProps) {
  const { billing, system } = useAdapters();
  const { name, manageSubscriptionUrl, termsUrl } = billing.storefront;
  const openUrl = useAction((url: string) => system.openUrl(url));
  const externalIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.terms}>
        Your {name} account is charged when you subscribe, and again each period until you cancel.
        Cancel in the store at least 24 hours before a renewal. What you attached stays yours.
      </AppText>
      <RowGroup>
        <SettingsRow
          icon="refresh-outline"
          title="Restore purchases"
          status={`From your ${name} account`}
          trailing={null}
          isBusy={restore.isRunning}
          disabled={isPurchasing}
          onPress={restore.run}
        />
        {canManage && (
          <SettingsRow
            icon="card-outline"
            title="Manage subscription"
            status="Change or cancel in the store"
            trailing={externalIcon}
            onPress={() => openUrl.run(manageSubscriptionUrl)}
          />
        )}
        <SettingsRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => router.push("/privacy")}
        />
        <SettingsRow
          icon="document-text-outline"
          title="Terms of use"
          trailing={externalIcon}
          onPress={() => openUrl.run(termsUrl)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: SPACING.xs },
});
