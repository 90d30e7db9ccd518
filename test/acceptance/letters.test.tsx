import { screen } from "expo-router/testing-library";

import { advanceTimers, press, renderApp, typeText } from "../support/renderApp";

async function sealEventLetter(letter: { title: string; body: string; goal: string }) {
  await press("Write letter");
  await typeText("Title", letter.title);
  await typeText("Letter body", letter.body);
  await press("Event", "radio");
  await typeText("Your goal", letter.goal);
  await press("Seal");
  await press("Seal letter");
  await press("Skip");
}

test("acceptance 1: a fresh install shows the empty states of Home and Letters", async () => {
  await renderApp();
  expect(await screen.findByText("Write your first letter to the future.")).toBeOnTheScreen();

  await press("Open menu");
  await press("Letters", "link");

  expect(await screen.findByText("No letters yet")).toBeOnTheScreen();
});

test("acceptance 5: completing the goal opens an event letter and marks it as read", async () => {
  await renderApp();
  await sealEventLetter({ title: "Thesis", body: "You did it.", goal: "Submit the thesis" });
  await press("Thesis, Opens when goal is done");
  expect(await screen.findByText("Submit the thesis")).toBeOnTheScreen();

  await press("Mark goal completed");
  await press("Yes, open it");
  await press("Skip");
  expect(await screen.findByText("You did it.")).toBeOnTheScreen();

  await press("Back");
  await press("Read", "radio");
  expect(
    await screen.findByRole("button", { name: "Thesis, Opened 11 January" }),
  ).toBeOnTheScreen();
});

test("acceptance 12: a sealed letter has no edit controls, and deleting it asks first", async () => {
  await renderApp();
  await sealEventLetter({ title: "Thesis", body: "You did it.", goal: "Submit the thesis" });
  await press("Thesis, Opens when goal is done");
  await advanceTimers(1_000);
  expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual([
    "Back",
    "More options",
    "Mark goal completed",
  ]);
  expect(screen.queryByLabelText(/Title|Letter body|Your goal/)).toBeNull();

  await press("More options");
  await press("Delete letter");
  expect(await screen.findByText("Delete this letter?")).toBeOnTheScreen();
  await press("Keep letter");
  expect(await screen.findByText("Opens when goal is done")).toBeOnTheScreen();

  await press("More options");
  await press("Delete letter");
  await press("Delete");
  expect(await screen.findByText("No letters yet")).toBeOnTheScreen();
});
