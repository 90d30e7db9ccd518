import { screen } from "expo-router/testing-library";

import { advanceTimers, pressControl, renderApp, typeText } from "../support/renderApp";

async function sealEventLetter(letter: { title: string; body: string; goal: string }) {
  await pressControl("Write letter");
  await typeText("Title", letter.title);
  await typeText("Letter body", letter.body);
  await pressControl("Event", "radio");
  await typeText("Your goal", letter.goal);
  await pressControl("Seal");
  await pressControl("Seal letter");
  await pressControl("Skip");
}

test("acceptance 1: a fresh install shows the empty states of Home and Letters", async () => {
  await renderApp();
  expect(await screen.findByText("Write your first letter to the future.")).toBeOnTheScreen();

  await pressControl("Open menu");
  await pressControl("Letters", "link");

  expect(await screen.findByText("No letters yet")).toBeOnTheScreen();
});

test("acceptance 5: completing the goal opens an event letter and marks it as read", async () => {
  await renderApp();
  await sealEventLetter({ title: "Thesis", body: "You did it.", goal: "Submit the thesis" });
  await pressControl("Thesis, Opens when goal is done");
  expect(await screen.findByText("Submit the thesis")).toBeOnTheScreen();

  await pressControl("Mark goal completed");
  await pressControl("Yes, open it");
  await pressControl("Skip");
  expect(await screen.findByText("You did it.")).toBeOnTheScreen();

  await pressControl("Back");
  await pressControl("Read", "radio");
  expect(
    await screen.findByRole("button", { name: "Thesis, Opened 11 January" }),
  ).toBeOnTheScreen();
});

test("acceptance 12: a sealed letter has no edit controls, and deleting it asks first", async () => {
  await renderApp();
  await sealEventLetter({ title: "Thesis", body: "You did it.", goal: "Submit the thesis" });
  await pressControl("Thesis, Opens when goal is done");
  await advanceTimers(1_000);
  expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual([
    "Back",
    "More options",
    "Mark goal completed",
  ]);
  expect(screen.queryByLabelText(/Title|Letter body|Your goal/)).toBeNull();

  await pressControl("More options");
  await pressControl("Delete letter");
  expect(await screen.findByText("Delete this letter?")).toBeOnTheScreen();
  await pressControl("Keep letter");
  expect(await screen.findByText("Opens when goal is done")).toBeOnTheScreen();

  await pressControl("More options");
  await pressControl("Delete letter");
  await pressControl("Delete");
  expect(await screen.findByText("No letters yet")).toBeOnTheScreen();
});
