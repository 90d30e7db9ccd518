import { screen } from "expo-router/testing-library";

import { listFiles } from "../support/attachments";
import { pressControl, renderApp, typeText, waitForPathname } from "../support/renderApp";

test("acceptance 6: Audio opens Membership for a non-member, and records after a purchase", async () => {
  const app = await renderApp({ url: "/compose" });
  await typeText("Title", "My voice");

  await pressControl("Add audio, members only");
  await waitForPathname("/subscribe");
  await pressControl(/^Subscribe/);
  await pressControl("Back to your letter");
  await pressControl("Add audio");
  await pressControl("Start recording");
  await pressControl("Stop recording");
  await pressControl("Done");

  expect(await screen.findByRole("button", { name: "Play Voice note" })).toBeOnTheScreen();
  expect(screen.getByText("Attachments · 1 of 20")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("My voice")).toBeOnTheScreen();
  expect(listFiles(app, "documents")).toEqual([expect.stringMatching(/^media\/.+\.m4a$/)]);
});
