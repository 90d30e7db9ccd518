import { getCalendars } from "expo-localization";

import { deviceSystem } from "./device";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test("converts a week that starts on Sunday to index 0", () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  expect(deviceSystem.getLocaleSettings()).toEqual({
    firstWeekdayIndex: 0,
    uses24HourClock: false,
  });
});

test("uses Monday and the 24-hour clock when the device reports neither", () => {
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(deviceSystem.getLocaleSettings()).toEqual({ firstWeekdayIndex: 1, uses24HourClock: true });
});
