import * as ExpoNotifications from "expo-notifications";

import { createDeviceNotifications } from "./device";

jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const buildResponse = (data) => ({
  notification: { request: { identifier: "unlock:1", content: { data } } },
});

test.each([
  [
    "iOS before the prompt",
    { status: "undetermined", granted: false, canAskAgain: true },
    "requestable",
  ],
  [
    "Android 13 before the prompt",
    { status: "denied", granted: false, canAskAgain: true },
    "requestable",
  ],
  [
    "Android with the app's switch off",
    { status: "denied", granted: true, canAskAgain: true },
    "denied",
  ],
  ["a refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["a grant", { status: "granted", granted: true, canAskAgain: true }, "granted"],
])("maps the permission reply of %s", async (_name, reply, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(reply);

  expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
});

test("reports a cold-start tap once when the event repeats it", () => {
  const response = buildResponse({ screen: "review" });
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createDeviceNotifications().subscribeToTaps(listener);
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ screen: "review" }]]);
});

test("ignores a tap whose data is not a target", () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse(null));
  const listener = jest.fn();

  createDeviceNotifications().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
