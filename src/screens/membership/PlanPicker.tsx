import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { PressableScale } from "@/components/PressableScale";
import { getErrorMessage } from "@/domain/errors";
import {
  formatPeriod,
  formatPlanName,
  getSavingPercent,
  type Product,
} from "@/domain/subscription";
import type { Query } from "@/hooks/useQuery";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

interface PlanPickerProps {
  products: Query<Product[]>;
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(productId: string): void;
}

export function PlanPicker({ products, selectedId, disabled, onSelect }: PlanPickerProps) {
  const isLargeText = useIsLargeText();
  const { data, error, retry } = products;
  const retryAction = { label: "Try again", onPress: retry };

  if (error) return <Notice tone="warning" message={getErrorMessage(error)} action={retryAction} />;
  if (!data) {
    return (
      <Card style={styles.loading}>
        <LoadingState message="Getting prices…" />
      </Card>
    );
  }
  if (data.length === 0) {
    return (
      <Notice message="The store has no plans for your account right now." action={retryAction} />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, !isLargeText && styles.row]}>
      {data.map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          savingPercent={getSavingPercent(product, data)}
          isSelected={product.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

interface PlanOptionProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function PlanOption({ product, savingPercent, isSelected, disabled, onPress }: PlanOptionProps) {
  const { colors, shadows } = useTheme();
  const isLargeText = useIsLargeText();
  const name = formatPlanName(product.period);
  const period = `per ${formatPeriod(product.period)}`;
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.sheet : colors.card,
    borderColor: isSelected ? colors.primary : colors.cardBorder,
    boxShadow: shadows.card,
  };

  return (
    <PressableScale
      role="radio"
      label={[name, `${product.displayPrice} ${period}`, saving].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      isRepeatable
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, !isLargeText && styles.cell, surfaceStyle]}
    >
      <View style={styles.nameRow}>
        <AppText variant="bodyStrong" style={styles.cell}>
          {name}
        </AppText>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          color={isSelected ? "primary" : "textSecondary"}
        />
      </View>
      <AppText variant="heading" role={undefined}>
        {product.displayPrice}
      </AppText>
      <View style={styles.periodRow}>
        <AppText variant="caption" color="textSecondary">
          {period}
        </AppText>
        {saving && (
          <AppText variant="captionStrong" color="success">
            {saving}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  loading: { padding: 0, minHeight: 104 },
  plans: { gap: SPACING.cardGap },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
  option: { gap: 2, padding: 14, borderRadius: RADII.card, borderWidth: 2 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  periodRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
