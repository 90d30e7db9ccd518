import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatDate } from "@/domain/dates";
import { useToday } from "@/state/today";

export function HomeScreen() {
  const overline = formatDate(useToday(), "weekdayDayMonth");
  return <Screen header={<ScreenHeader leading="menu" overline={overline} title="Dear Later" />} />;
}
