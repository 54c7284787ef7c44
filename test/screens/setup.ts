import "expo-router/testing-library";
import { takeUnexpectedErrors } from "../support/testServices";
import { device } from "./device";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

// expo-router's testing library installs this mock, which lacks one hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

// The library's own mock renders a sheet in place, not through a portal as the real one does.
jest.mock("@gorhom/bottom-sheet", () => {
  const { PortalProvider } = jest.requireActual("@gorhom/portal");
  return {
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
    BottomSheetModal: jest.requireActual("./MockSheet").MockSheet,
    BottomSheetModalProvider: PortalProvider,
    useBottomSheetScrollableCreator: () => undefined,
  };
});

// Nothing has a layout in Jest, and FlashList renders no rows without sizes.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 1600 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  device.reset();
});

afterEach(() => expect(takeUnexpectedErrors()).toEqual([]));
