import { screen } from "expo-router/testing-library";

import { listFiles } from "../support/attachments";
import { press, renderApp, typeText, waitForPathname } from "../support/renderApp";

test("acceptance 6: Audio opens Membership for a non-member, and records after a purchase", async () => {
  const app = await renderApp({ url: "/compose" });
  await typeText("Title", "My voice");

  await press("Add audio, members only");
  await waitForPathname("/subscribe");
  await press(/^Subscribe/);
  await press("Back to your letter");
  await press("Add audio");
  await press("Start recording");
  await press("Stop recording");
  await press("Done");

  expect(await screen.findByRole("button", { name: "Play Voice note" })).toBeOnTheScreen();
  expect(screen.getByText("Attachments · 1 of 20")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("My voice")).toBeOnTheScreen();
  expect(listFiles(app, "documents")).toEqual([expect.stringMatching(/^media\/.+\.m4a$/)]);
});
