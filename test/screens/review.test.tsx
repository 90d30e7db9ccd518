import { screen } from "expo-router/testing-library";

import type { LetterRecord } from "@/domain/letter";

import { pressControl, renderApp } from "../support/renderApp";
import { launchWithLetters } from "../support/storedLetters";

async function renderReview(letters: Partial<LetterRecord>[]) {
  return renderApp({ url: "/review", device: await launchWithLetters(letters) });
}

test("lists unread letters first, each with its age", async () => {
  await renderReview([
    { title: "Recent", state: "read", sealedDate: "2027-01-10" },
    { title: "Old", state: "unlocked", sealedDate: "2026-01-11" },
  ]);

  const rows = await screen.findAllByRole("button", { name: /, from / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Old, from 365 days ago, Unread",
    "Recent, from 1 day ago",
  ]);
});

test("shows a letter as read on return from the reader", async () => {
  await renderReview([{ title: "Old", state: "unlocked" }]);

  await pressControl(/^Old, /);
  await pressControl("Skip");
  await pressControl("Back");

  expect(await screen.findByText("Already read")).toBeOnTheScreen();
  expect(screen.queryByText("Unread")).toBeNull();
});

test("opens a different letter on each Read again", async () => {
  await renderReview([
    { state: "read", body: "<p>Body A</p>" },
    { state: "read", body: "<p>Body B</p>" },
  ]);

  await pressControl("Read again");
  const isFirstPickA = screen.queryByText("Body A") !== null;
  await pressControl("Back");
  await pressControl("Read again");

  expect(await screen.findByText(isFirstPickA ? "Body B" : "Body A")).toBeOnTheScreen();
});

test("offers no Read again before a letter is read", async () => {
  await renderReview([{ title: "Old", state: "unlocked" }]);

  expect(await screen.findByText("Old")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Read again" })).toBeNull();
});

test("counts the sealed letters in the empty state", async () => {
  await renderReview([{ state: "sealed" }]);

  expect(await screen.findByText(/You have 1 sealed letter\./)).toBeOnTheScreen();
});
