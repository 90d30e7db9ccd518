import { useEffect, useMemo, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/overlay/Sheet";
import { SectionLabel } from "@/components/SectionLabel";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useToday } from "@/state/today";
import { useTheme } from "@/theme/ThemeProvider";

import { BillingControls } from "./BillingControls";
import { createDevTools } from "./devTools";

/** A tab on the right edge that loads sample data, moves the clock and sets the billing mode. */
export function DevPanel() {
  const context = useServiceContext();
  const today = useToday();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const devTools = useMemo(() => createDevTools(context), [context]);
  const sampleData = useAction(() => devTools.loadSampleData().then(() => setIsOpen(false)));

  useEffect(() => {
    Object.assign(globalThis, { devTools });
  }, [devTools]);

  if ("isDevPanelHidden" in globalThis) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { backgroundColor: colors.primary }]}
      >
        <Icon name="construct-outline" size={13} color="onPrimary" />
      </Pressable>
      <Sheet visible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <SectionLabel>Clock · {today}</SectionLabel>
        <ChipRow>
          <Chip label="+1 day" onPress={() => devTools.advanceDays(1)} />
          <Chip label="+30 days" onPress={() => devTools.advanceDays(30)} />
          <Chip label="+365 days" onPress={() => devTools.advanceDays(365)} />
          <Chip label="Reset" onPress={devTools.resetClock} />
        </ChipRow>
        <BillingControls />
        <Button label="Load sample data" isBusy={sampleData.isRunning} onPress={sampleData.run} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    right: 0,
    top: "55%",
    width: 18,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    opacity: 0.5,
  },
});
