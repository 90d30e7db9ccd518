import upperFirst from "lodash/upperFirst";
import { useState } from "react";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SectionLabel } from "@/components/SectionLabel";

import { devBilling } from "../billing";
import { BILLING_MODES, type FakeBillingState } from "../billing.fake";

function setBillingMode(mode: FakeBillingState["mode"]): void {
  devBilling.state.mode = mode;
}

export function BillingControls() {
  const [selectedMode, setSelectedMode] = useState(devBilling.state.mode);

  return (
    <>
      <SectionLabel>Store mode</SectionLabel>
      <ChipRow>
        {BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={upperFirst(mode)}
            isSelected={mode === selectedMode}
            onPress={() => {
              setBillingMode(mode);
              setSelectedMode(mode);
            }}
          />
        ))}
      </ChipRow>
      <SectionLabel>Store subscription</SectionLabel>
      <ChipRow>
        <Chip label="Start or approve" onPress={() => void devBilling.startSubscription()} />
        <Chip label="End" onPress={devBilling.endSubscription} />
      </ChipRow>
    </>
  );
}
