import { isHiddenFromAccessibility } from "@testing-library/react-native";
import { render, screen } from "expo-router/testing-library";
import fs from "node:fs";
import { Pressable, TextInput, View } from "react-native";

import { getLetterPage } from "@/services/letters/listLetters";

import { loadSampleData } from "../../dev/sampleData/loadSampleData";
import { advanceTimers, pressControl, renderApp } from "../support/renderApp";
import { getRouteUrls } from "../support/routes";
import { launchServices } from "../support/testDevice";

const ROUTE_URLS = Object.values(getRouteUrls("missing"));
/** Longer than the opening animation, which hides the screen beneath it. */
const ANIMATION_WAIT_MS = 3_000;

function isControl(element) {
  const { type, props } = element;
  const isInteractive = type === "TextInput" || Boolean(props.onClick ?? props.onPress);
  // `accessible={false}` marks a touch shortcut, such as a scrim, that repeats a labelled control.
  return (
    typeof type === "string" &&
    isInteractive &&
    props.accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

function describeControl({ type, props }) {
  return {
    role: type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole),
    label: props["aria-label"] ?? props.accessibilityLabel,
  };
}

function listControls() {
  return screen.UNSAFE_root.findAll(isControl).map(describeControl);
}

function listIncompleteControls() {
  return listControls().filter(({ role, label }) => !role || !label);
}

async function expectCompleteControls() {
  await advanceTimers(ANIMATION_WAIT_MS);
  expect(listControls()).not.toEqual([]);
  expect(listIncompleteControls()).toEqual([]);
}

async function launchWithSampleData() {
  const device = await launchServices();
  await loadSampleData(device);
  return device;
}

test("the check reports a control without a role or a label", () => {
  render(
    <View>
      <Pressable aria-label="No role" onPress={jest.fn()} />
      <Pressable role="button" onPress={jest.fn()} />
      <TextInput />
    </View>,
  );

  expect(listIncompleteControls()).toHaveLength(3);
});

test("every route file has a URL to visit", () => {
  const routeFiles = [...fs.readdirSync("src/app", { recursive: true })].filter(
    (file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"),
  );

  expect(Object.keys(getRouteUrls("missing")).sort()).toEqual(routeFiles.sort());
});

describe("every control has a role and a label", () => {
  test.each(ROUTE_URLS)("on %s with an empty journal", async (url) => {
    await renderApp({ url });

    await expectCompleteControls();
  });

  test.each([...ROUTE_URLS, "/calendar?unit=year"])("on %s with sample data", async (url) => {
    await renderApp({ url, device: await launchWithSampleData() });

    await expectCompleteControls();
  });

  test.each(["draft", "sealed", "unlocked", "read"])("on a letter that is %s", async (state) => {
    const device = await launchWithSampleData();
    const { items } = await getLetterPage(
      device,
      { kind: null, state },
      { cursor: null, limit: 1 },
    );

    await renderApp({ url: `/letter/${items[0].id}`, device });

    await expectCompleteControls();
  });

  test("in the drawer", async () => {
    await renderApp();

    await pressControl(/Open menu/);

    await expectCompleteControls();
  });
});
