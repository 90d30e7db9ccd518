import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getMembershipStatus } from "@/domain/entitlement";
import { formatPeriod } from "@/domain/subscription";
import { useEntitlementCheck } from "@/hooks/useEntitlementCheck";
import { useQuery } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { getStoredEntitlement } from "@/services/membership/membership";
import { useBillingStatus } from "@/state/billingStatus";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { BenefitList } from "./BenefitList";
import { PlanPicker } from "./PlanPicker";
import { StatusCard } from "./StatusCard";
import { StoreLinks } from "./StoreLinks";
import { useProducts } from "./useProducts";
import { usePurchaseActions } from "./usePurchaseActions";

/** The same screen above Compose, which it returns to. */
export function SubscribeScreen() {
  return <Membership isAboveCompose />;
}

export function MembershipScreen() {
  return <Membership isAboveCompose={false} />;
}

function Membership({ isAboveCompose }: { isAboveCompose: boolean }) {
  const { clock } = useServiceContext();
  const entitlement = useQuery(getStoredEntitlement);
  const products = useProducts();
  const checkEntitlement = useEntitlementCheck();
  const { hasLastCheckFailed, isPurchasePending } = useBillingStatus();
  const { purchase, restore, purchaseErrorMessage } = usePurchaseActions();
  const [selectedId, setSelectedId] = useState<string>();

  const status = getMembershipStatus(entitlement.data ?? null, clock.now(), hasLastCheckFailed);
  const isMember = status.type === "member" || status.type === "offlineGrace";
  const selectedProduct = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0];

  // With large text, a fixed footer and its error would cover the whole of a small screen.
  const isActionInline = useIsLargeText() && !isMember;

  function retryStore(): void {
    products.retry();
    void checkEntitlement();
  }

  function renderPrimaryAction() {
    if (isMember) {
      const canReturn = isAboveCompose && router.canGoBack();
      return canReturn && <Button label="Back to your letter" onPress={() => router.back()} />;
    }
    if (entitlement.data === undefined || !selectedProduct) return null;
    const { id, displayPrice, period } = selectedProduct;
    return (
      <>
        {purchaseErrorMessage && <Notice tone="error" message={purchaseErrorMessage} />}
        <Button
          label={
            purchase.isRunning
              ? "Waiting for the store…"
              : `Subscribe for ${displayPrice} / ${formatPeriod(period)}`
          }
          // A declined Ask to Buy request is never reported, so the button stays available.
          variant={isPurchasePending ? "secondary" : "primary"}
          isBusy={purchase.isRunning}
          disabled={restore.isRunning}
          onPress={() => purchase.run(id)}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading={isAboveCompose ? "close" : "menu"}
          overline="Dear Later"
          title="Membership"
        />
      }
      footer={isActionInline ? null : renderPrimaryAction()}
    >
      <QueryView query={entitlement}>
        {() => (
          <>
            <StatusCard status={status} isPurchasePending={isPurchasePending} />
            {status.type === "offlineGrace" && (
              <Button variant="secondary" label="Check again" onPress={checkEntitlement} />
            )}
            <BenefitList isMember={isMember} />
            {!isMember && (
              <PlanPicker
                products={{ ...products, retry: retryStore }}
                selectedId={selectedProduct?.id}
                disabled={purchase.isRunning}
                onSelect={setSelectedId}
              />
            )}
            {isActionInline && renderPrimaryAction()}
            <StoreLinks
              canManage={status.type !== "free" || purchaseErrorMessage !== null}
              restore={restore}
              isPurchasing={purchase.isRunning}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
