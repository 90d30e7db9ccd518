import { View } from "react-native";

import { Icon, type IconName } from "../Icon";
import { SettingsRow } from "../SettingsRow";
import type { PressHandler } from "../usePressGuard";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  onPress: PressHandler;
  icon?: IconName | undefined;
  description?: string | undefined;
  isDestructive?: boolean;
  /** Draws a check mark, for a sheet that chooses one value. */
  isSelected?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** A sheet of actions. It calls `onClose` before the pressed action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <SettingsRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            status={action.description}
            isDanger={action.isDestructive}
            isSelected={action.isSelected}
            disabled={action.disabled}
            trailing={action.isSelected ? <Icon name="checkmark" /> : null}
            onPress={() => {
              sheetProps.onClose();
              return action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
