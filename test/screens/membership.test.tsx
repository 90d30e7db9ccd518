import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { ERROR_MESSAGES } from "@/domain/errors";
import { PRODUCT_IDS } from "@/domain/subscription";
import { isMember } from "@/services/membership/isMember";
import { purchaseMembership } from "@/services/membership/membership";

import { SLOW_RESPONSE_MS, type FakeBillingState } from "../../dev/billing.fake";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  waitForPathname,
} from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";

function renderMembership(storeState: Partial<FakeBillingState> = {}, device = createTestDevice()) {
  Object.assign(device.billing.state, storeState);
  return renderApp({ url: "/membership", device });
}

/** A phone whose stored entitlement expires on 11 February 2027 at noon. */
async function createMemberDevice() {
  const device = await launchServices(createTestDevice("2027-01-11T12:00:00"));
  await purchaseMembership(device, PRODUCT_IDS.monthly);
  return device;
}

test("lists the store's plans with the cheapest per year selected", async () => {
  await renderMembership();

  expect(screen.getByRole("radio", { name: "Yearly, $19.99 per year, Save 44%" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Monthly, $2.99 per month" })).not.toBeChecked();
});

test("buys the selected plan and shows the end of its period", async () => {
  await renderMembership({}, createTestDevice("2027-01-11T12:00:00"));

  await pressControl(/^Monthly/, "radio");
  await pressControl("Subscribe for $2.99 / month");

  expect(screen.getByText("You’re a member")).toBeOnTheScreen();
  expect(screen.getByText(/runs until 11 February 2027/)).toBeOnTheScreen();
});

test("shows no date when the store reports no expiry", async () => {
  await renderMembership({ reportsExpiry: false });

  await pressControl(/^Subscribe/);

  expect(screen.getByText("You’re a member")).toBeOnTheScreen();
  expect(screen.queryByText(/2027/)).toBeNull();
});

test("shows no message after a cancelled purchase", async () => {
  await renderMembership({ mode: "cancel" });

  await pressControl(/^Subscribe/);

  expect(screen.getByText("You’re on the free plan")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("shows a message and changes nothing after a refused purchase", async () => {
  const app = await renderMembership({ mode: "refuse" });

  await pressControl(/^Subscribe/);

  expect(screen.getByText(ERROR_MESSAGES.BILLING_REFUSED)).toBeOnTheScreen();
  expect(await isMember(app)).toBe(false);
});

test("waits for approval of a pending purchase, across a return to the foreground", async () => {
  const app = await renderMembership({ mode: "pending" });

  await pressControl(/^Subscribe/);
  await setAppState("active");

  expect(screen.getByText("Waiting for approval")).toBeOnTheScreen();
  expect(await isMember(app)).toBe(false);
});

test("completes a pending purchase when the store approves it", async () => {
  const app = await renderMembership({ mode: "pending" });
  await pressControl(/^Subscribe/);

  app.billing.startSubscription();
  await advanceTimers();

  expect(screen.getByText("You’re a member")).toBeOnTheScreen();
});

test("stops waiting for approval when a restore finds no purchase", async () => {
  await renderMembership({ mode: "pending" });
  await pressControl(/^Subscribe/);

  await pressControl("Restore purchases");

  expect(screen.getByText("You’re on the free plan")).toBeOnTheScreen();
});

test("shows a loading state until a slow store sends its prices", async () => {
  await renderMembership({ mode: "slow" });
  expect(screen.getByRole("progressbar", { name: "Getting prices…" })).toBeOnTheScreen();

  await advanceTimers(SLOW_RESPONSE_MS);

  expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeOnTheScreen();
});

test("disables the actions during a slow purchase", async () => {
  const app = await renderMembership();
  app.billing.state.mode = "slow";

  await pressControl(/^Subscribe/);

  expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
});

test("launches on the stored entitlement without waiting for a slow store", async () => {
  await renderMembership({ mode: "slow" }, await createMemberDevice());

  expect(screen.getByText("You’re a member")).toBeOnTheScreen();
});

test("loads the plans on Try again after the store was unreachable", async () => {
  const app = await renderMembership({ mode: "unreachable" });
  expect(screen.getByText(ERROR_MESSAGES.BILLING_UNREACHABLE)).toBeOnTheScreen();
  app.billing.state.mode = "succeed";

  await pressControl("Try again");

  expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeOnTheScreen();
});

test("offers no purchase when the store has no products", async () => {
  await renderMembership({ products: [] });

  expect(screen.getByText(/has no plans/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
});

test("shows the end of the grace period when the store is unreachable after the expiry", async () => {
  const device = await createMemberDevice();
  device.clock.setTime("2027-02-14T11:59:59");

  await renderMembership({ mode: "unreachable" }, device);

  expect(screen.getByText(/Go online by 14 February 2027/)).toBeOnTheScreen();
});

test("pauses the membership when the store is unreachable after the grace period", async () => {
  const device = await createMemberDevice();
  device.clock.setTime("2027-02-14T12:00:01");

  await renderMembership({ mode: "unreachable" }, device);

  expect(screen.getByText("Your membership is paused")).toBeOnTheScreen();
});

test("checks the store again on return to the foreground", async () => {
  const app = await renderMembership({}, await createMemberDevice());
  app.billing.state.subscription = null;

  await setAppState("active");

  expect(screen.getByText("Your membership has ended")).toBeOnTheScreen();
});

test("shows a message when there is no purchase to restore", async () => {
  await renderMembership();

  await pressControl("Restore purchases");

  expect(screen.getByText(/No active membership was found/)).toBeOnTheScreen();
});

test("opens the store's subscription page for a member", async () => {
  const app = await renderMembership({}, await createMemberDevice());

  await pressControl("Manage subscription");

  expect(app.system.openUrl).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
});

test("opens the privacy policy inside the app", async () => {
  await renderMembership();

  await pressControl("Privacy policy");

  expect(await screen.findByText("No analytics, no server")).toBeOnTheScreen();
});

test("returns to the screen below after a purchase on /subscribe", async () => {
  await renderApp({ url: "/letters" });
  act(() => router.push("/subscribe"));

  await pressControl(/^Subscribe/);
  await pressControl("Back to your letter");

  await waitForPathname("/letters");
});
