import Constants from "expo-constants";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { createLocationAdapters, POSITION_TIMEOUT_MS } from "./device";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: null } }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("react-native-maps", () => {
  throw new Error("react-native-maps was loaded before a map was rendered");
});

const hasServicesEnabled = Location.hasServicesEnabledAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const requestPosition = Location.getCurrentPositionAsync as jest.Mock;

const getCurrentPosition = () => createLocationAdapters().location.getCurrentPosition();

beforeEach(() => {
  jest.useFakeTimers();
  hasServicesEnabled.mockReset().mockResolvedValue(true);
  requestPermission.mockReset().mockResolvedValue({ granted: true, status: "granted" });
  requestPosition.mockReset();
});

afterEach(() => jest.restoreAllMocks());

test("returns only the latitude and longitude, and clears its timer", async () => {
  requestPosition.mockResolvedValue({ coords: { latitude: 0, longitude: 0, altitude: 12 } });

  expect(await getCurrentPosition()).toEqual({ latitude: 0, longitude: 0 });
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("rejects without a permission prompt when location services are off", async () => {
  hasServicesEnabled.mockResolvedValue(false);

  await expect(getCurrentPosition()).rejects.toMatchObject({ code: "LOCATION_SERVICES_OFF" });
  expect(requestPermission).not.toHaveBeenCalled();
});

test("rejects without a position request when permission is denied", async () => {
  requestPermission.mockResolvedValue({ granted: false, status: "denied" });

  await expect(getCurrentPosition()).rejects.toMatchObject({ code: "LOCATION_PERMISSION_DENIED" });
  expect(requestPosition).not.toHaveBeenCalled();
});

test.each([
  "ERR_LOCATION_UNAVAILABLE",
  "ERR_CURRENT_LOCATION_IS_UNAVAILABLE",
  "ERR_LOCATION_SETTINGS_UNSATISFIED",
  "ERR_LOCATION_REQUEST_CANCELLED",
])("reports the native error %s as LOCATION_UNAVAILABLE", async (code) => {
  requestPosition.mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(getCurrentPosition()).rejects.toMatchObject({
    code: "LOCATION_UNAVAILABLE",
    cause: { code },
  });
});

test("times out when the position request stays pending", async () => {
  requestPosition.mockReturnValue(new Promise(() => {}));
  const result = getCurrentPosition().catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: "LOCATION_TIMEOUT" });
});

test("does not count the permission prompt towards the timeout", async () => {
  requestPermission.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 2 * POSITION_TIMEOUT_MS, { granted: true })),
  );
  requestPosition.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
  const result = getCurrentPosition();

  await jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ latitude: 1, longitude: 2 });
});

test.each([
  ["ios", false, true],
  ["android", true, true],
  ["android", false, false],
  ["android", undefined, false],
] as const)("on %s with hasGoogleMapsKey %s, has a map: %s", (os, hasGoogleMapsKey, expected) => {
  jest.replaceProperty(Platform, "OS", os);
  jest.replaceProperty(Constants, "expoConfig", {
    name: "",
    slug: "",
    extra: { hasGoogleMapsKey },
  });

  expect(createLocationAdapters().location.Map !== null).toBe(expected);
});
