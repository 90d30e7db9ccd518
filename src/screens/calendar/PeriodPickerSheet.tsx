import range from "lodash/range";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/overlay/Sheet";
import { formatPeriod, MONTHS_PER_YEAR, type PeriodUnit } from "@/domain/calendar";
import { addToDate, formatDate, getDateRange, type LocalDate } from "@/domain/dates";
import { SPACING } from "@/theme/tokens";

import { PeriodStepper } from "./PeriodStepper";

/** A page of years has as many cells as a page of months. */
const CELL_COUNT = MONTHS_PER_YEAR;
/** Most jumps go back, so a page of years ends soon after the year that it opens on. */
const YEARS_BEFORE_COUNT = 10;

interface PeriodPickerSheetProps {
  unit: PeriodUnit;
  date: LocalDate;
  today: LocalDate;
  onConfirm(date: LocalDate): void;
  /** Called on a dismissal, and after `onConfirm`. */
  onClose(): void;
}

/** Twelve consecutive months or years. */
interface PickerPage {
  unit: PeriodUnit;
  start: LocalDate;
}

function getPage(date: LocalDate, unit: PeriodUnit): PickerPage {
  const { start } = getDateRange(date, "year");
  return { unit, start: unit === "month" ? start : addToDate(start, -YEARS_BEFORE_COUNT, "year") };
}

/** A grid of months, whose title switches to a grid of years. It is open while it is mounted. */
export function PeriodPickerSheet(props: PeriodPickerSheetProps) {
  const { unit, date, today, onConfirm, onClose } = props;
  const [page, setPage] = useState(() => getPage(date, unit));
  const isMonthPage = page.unit === "month";
  const firstYear = formatDate(page.start, "year");
  const lastYear = formatDate(addToDate(page.start, CELL_COUNT - 1, page.unit), "year");
  const selectedStart = getDateRange(date, page.unit).start;

  function confirmDate(selectedDate: LocalDate): void {
    onConfirm(selectedDate);
    onClose();
  }

  function selectCell(start: LocalDate): void {
    if (page.unit === unit) confirmDate(start);
    else setPage(getPage(start, "month"));
  }

  return (
    <Sheet
      visible
      title={`Jump to a ${unit}`}
      onClose={onClose}
      footer={<Button label="Back to today" variant="plain" onPress={() => confirmDate(today)} />}
    >
      <PeriodStepper
        title={isMonthPage ? firstYear : `${firstYear}–${lastYear}`}
        stepName={isMonthPage ? "year" : "years"}
        onStep={(direction) =>
          setPage({ ...page, start: addToDate(page.start, direction * CELL_COUNT, page.unit) })
        }
        titleAction={
          isMonthPage
            ? { label: "Choose a year", onPress: () => setPage(getPage(page.start, "year")) }
            : undefined
        }
      />
      <View style={styles.grid}>
        {range(CELL_COUNT).map((index) => {
          const start = addToDate(page.start, index, page.unit);
          return (
            <Button
              key={start}
              label={formatDate(start, isMonthPage ? "shortMonth" : "year")}
              accessibilityLabel={formatPeriod(start, page.unit)}
              variant={start === selectedStart ? "primary" : "secondary"}
              onPress={() => selectCell(start)}
              style={styles.cell}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: 0 },
});
