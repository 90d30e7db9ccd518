import { PRODUCT_IDS } from "@/domain/subscription";

import { isMember } from "./isMember";
import { purchaseMembership, refreshEntitlement, restorePurchases } from "./membership";
import { SLOW_RESPONSE_MS } from "../../../dev/billing.fake";
import { createTestDevice, launchServices } from "../../../test/support/testDevice";

afterEach(() => jest.useRealTimers());

test("keeps a purchase when an earlier, slow check resolves after it", async () => {
  const context = await launchServices();
  jest.useFakeTimers();
  context.billing.state.mode = "slow";
  const check = refreshEntitlement(context);
  context.billing.state.mode = "succeed";

  await purchaseMembership(context, PRODUCT_IDS.monthly);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(await check).toEqual({ status: "notSubscribed" });
  expect(await isMember(context)).toBe(true);
});

test("ends the membership at once when the store reports not subscribed", async () => {
  const context = await launchServices();
  await purchaseMembership(context, PRODUCT_IDS.yearly);
  context.billing.endSubscription();

  await refreshEntitlement(context);

  expect(await isMember(context)).toBe(false);
});

test.each([
  ["2027-02-14T12:00:00.000Z", true],
  ["2027-02-14T12:00:00.001Z", false],
])("with the store unreachable at %s, a month from 11 January gives %s", async (time, expected) => {
  const context = await launchServices(createTestDevice("2027-01-11T12:00:00Z"));
  await purchaseMembership(context, PRODUCT_IDS.monthly);
  context.billing.state.mode = "unreachable";
  context.clock.setTime(time);

  await expect(refreshEntitlement(context)).rejects.toMatchObject({ code: "BILLING_UNREACHABLE" });

  expect(await isMember(context)).toBe(expected);
});

test.each([
  ["2027-01-23T12:00:00.000Z", true],
  ["2027-01-23T12:00:00.001Z", false],
])("without an expiry, a last check on 20 January gives at %s: %s", async (time, expected) => {
  const context = await launchServices(createTestDevice("2027-01-11T12:00:00Z"));
  context.billing.state.reportsExpiry = false;
  await purchaseMembership(context, PRODUCT_IDS.yearly);
  context.clock.setTime("2027-01-20T12:00:00Z");
  await refreshEntitlement(context);

  context.clock.setTime(time);

  expect(await isMember(context)).toBe(expected);
});

test("keeps the membership when a restore is refused", async () => {
  const context = await launchServices();
  await purchaseMembership(context, PRODUCT_IDS.monthly);
  context.billing.state.mode = "refuse";

  await expect(restorePurchases(context)).rejects.toMatchObject({ code: "BILLING_REFUSED" });

  expect(await isMember(context)).toBe(true);
});

test("keeps the membership when the sign-in for a restore is cancelled", async () => {
  const context = await launchServices();
  await purchaseMembership(context, PRODUCT_IDS.monthly);
  context.billing.state.mode = "cancel";

  await restorePurchases(context);

  expect(await isMember(context)).toBe(true);
});
