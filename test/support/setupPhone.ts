import "react-native-gesture-handler/jestSetup";

// Each mock below is the library's own, and replaces only its native module.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout, and FlashList mounts only the rows that it measures as visible.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 175, height: 100 }),
}));

// The drawer library reads this deprecated export, which warns once per test file.
const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
void jest.requireActual("react-native").InteractionManager;
warnSpy.mockRestore();
