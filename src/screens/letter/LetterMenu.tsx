import { useState } from "react";

import { IconButton } from "@/components/IconButton";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import type { PressHandler } from "@/components/usePressGuard";

export function LetterMenu({ onDelete }: { onDelete: PressHandler }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title="This letter"
        actions={[
          { label: "Delete letter", icon: "trash-outline", isDestructive: true, onPress: onDelete },
        ]}
      />
    </>
  );
}
