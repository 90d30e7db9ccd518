import { router, Stack } from "expo-router";
import { Drawer, useDrawerStatus } from "expo-router/drawer";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Text } from "react-native";

import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

const STACK_ROUTES = {
  _layout: () => <Stack />,
  index: () => null,
  letters: () => null,
  reader: () => <Screen header={<ScreenHeader leading="back" />} />,
};

test("opens the drawer from the menu button", async () => {
  function Home() {
    return (
      <Screen header={<ScreenHeader leading="menu" title="Dear Later" />}>
        <Text>{useDrawerStatus()}</Text>
      </Screen>
    );
  }
  renderRouter({ _layout: () => <Drawer screenOptions={{ headerShown: false }} />, index: Home });

  fireEvent.press(await screen.findByRole("button", { name: "Open menu" }));

  expect(screen.getByText("open", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("goes back to the previous route", async () => {
  renderRouter(STACK_ROUTES, { initialUrl: "/letters" });
  act(() => router.push("/reader"));

  fireEvent.press(await screen.findByRole("button", { name: "Back" }));

  expect(screen).toHavePathname("/letters");
});

test("goes to Home when there is no history", async () => {
  renderRouter(STACK_ROUTES, { initialUrl: "/reader" });

  fireEvent.press(await screen.findByRole("button", { name: "Back" }));

  expect(screen).toHavePathname("/");
});
