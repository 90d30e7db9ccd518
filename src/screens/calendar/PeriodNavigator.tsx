import { useState } from "react";

import {
  formatPeriod,
  getAdjacentPeriodDate,
  getDefaultDate,
  type PeriodUnit,
} from "@/domain/calendar";
import type { LocalDate } from "@/domain/dates";

import { PeriodPickerSheet } from "./PeriodPickerSheet";
import { PeriodStepper } from "./PeriodStepper";

export interface DateSelection {
  date: LocalDate;
  today: LocalDate;
  onSelectDate(date: LocalDate): void;
}

/** Arrows to the adjacent periods, and a title that opens the picker for distant ones. */
export function PeriodNavigator(props: DateSelection & { unit: PeriodUnit }) {
  const { date, today, unit, onSelectDate } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PeriodStepper
        title={formatPeriod(date, unit)}
        stepName={unit}
        onStep={(direction) => onSelectDate(getAdjacentPeriodDate(date, direction, unit, today))}
        titleAction={{ label: `Jump to a ${unit}`, onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <PeriodPickerSheet
          unit={unit}
          date={date}
          today={today}
          onConfirm={(period) => onSelectDate(getDefaultDate(period, unit, today))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
