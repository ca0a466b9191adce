require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

// Jest has no layout, so FlashList would measure a viewport of zero and render no rows.
jest.mock("@shopify/flash-list", () => {
  const { createElement } = require("react");
  const { FlatList } = require("react-native");
  return {
    FlashList: (props) =>
      createElement(FlatList, { ...props, initialNumToRender: 50, maintainVisibleContentPosition: undefined }),
  };
});

// expo-router/testing-library installs this module as Reanimated. It lacks some hooks, and resets others on each render.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = require("react");
  const shippedMock = jest.requireActual("react-native-reanimated/mock");
  const { useSharedValue: createSharedValue } = shippedMock;

  function createAnimatedRef() {
    const ref = (component) => void (ref.current = component);
    return ref;
  }

  return {
    ...shippedMock,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
    useAnimatedRef: () => useState(createAnimatedRef)[0],
    useComposedEventHandler: () => undefined,
    useFrameCallback: () => undefined,
  };
});
