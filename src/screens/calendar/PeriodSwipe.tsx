import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getAdjacentPeriodDate, type PeriodUnit } from "@/domain/calendar";

import type { DateSelection } from "./PeriodNavigator";

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

interface PeriodSwipeProps extends DateSelection {
  unit: PeriodUnit;
  children: ReactNode;
}

/**
 * Selects the adjacent period on a horizontal swipe. The `enableSwipeMonths` option of
 * react-native-calendars also captures vertical drags, which blocks the list's scroll.
 */
export function PeriodSwipe({ unit, date, today, onSelectDate, children }: PeriodSwipeProps) {
  const gesture = Gesture.Pan()
    .withTestId(`${unit}Swipe`)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSelectDate(getAdjacentPeriodDate(date, translationX < 0 ? 1 : -1, unit, today));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
