import { useState } from "react";

import { addToDate, type LocalDate } from "@/domain/dates";

import { PeriodPickerSheet } from "./PeriodPickerSheet";
import { formatPeriod, getDefaultDate, type PeriodUnit } from "./periods";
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
  const selectPeriod = (period: LocalDate) => onSelectDate(getDefaultDate(period, unit, today));

  return (
    <>
      <PeriodStepper
        title={formatPeriod(date, unit)}
        stepName={unit}
        onStep={(direction) => selectPeriod(addToDate(date, direction, unit))}
        titleAction={{ label: `Jump to a ${unit}`, onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <PeriodPickerSheet
          unit={unit}
          date={date}
          today={today}
          onConfirm={selectPeriod}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
