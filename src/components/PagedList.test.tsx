import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { PagedList } from "./PagedList";

beforeEach(() => jest.useFakeTimers());

function renderList(state: { items?: string[]; error?: Error }) {
  const retry = jest.fn();
  const query = { items: undefined, error: null, hasMore: false, loadMore: jest.fn(), retry };
  render(
    <PagedList
      query={{ ...query, ...state }}
      keyExtractor={(title) => title}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No letters</Text>}
    />,
  );
  return retry;
}

test("shows the loading state, not the empty state, before the first page", async () => {
  renderList({});

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(screen.queryByText("No letters")).toBeNull();
});

test("shows the empty state for an empty first page", async () => {
  renderList({ items: [] });

  expect(await screen.findByText("No letters")).toBeOnTheScreen();
});

test("offers a retry when the first page fails", async () => {
  const retry = renderList({ error: new Error("disk I/O error") });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(retry).toHaveBeenCalledTimes(1);
});

test("keeps the loaded items when a later page fails", async () => {
  renderList({ items: ["Thirty"], error: new Error("disk I/O error") });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.getByText("Thirty")).toBeOnTheScreen();
});
