import { screen } from "expo-router/testing-library";

import { isMember } from "@/services/membership/isMember";

import { pressControl, renderApp } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("acceptance 7: Restore purchases shows member after a reinstall", async () => {
  const firstInstall = await renderApp({ url: "/membership" });
  await pressControl(/^Subscribe/);
  firstInstall.unmount();
  const { billing } = firstInstall;
  billing.state.isSynced = false;
  const app = await renderApp({ url: "/membership", device: { ...createTestDevice(), billing } });
  expect(await screen.findByText("You’re on the free plan")).toBeOnTheScreen();

  await pressControl("Restore purchases");

  expect(await screen.findByText("You’re a member")).toBeOnTheScreen();
  expect(await isMember(app)).toBe(true);
});
