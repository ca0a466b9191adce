import { fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, Platform, ScrollView, Text, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";

import { Sheet } from "@/components/ui/Sheet";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

function renderSheet(children = <Text>Content</Text>) {
  const onClose = jest.fn();
  render(
    <Sheet title="Item" onClose={onClose}>
      {children}
    </Sheet>,
    { wrapper: PaperProvider },
  );
  return onClose;
}

function createMeasuredView(y, height) {
  return { measureInWindow: (callback) => callback(0, y, 320, height) };
}

/** Returns the sheet's scroll view, which the keyboard has shrunk to end at y = 400. */
function showKeyboard(focusedInput) {
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef.mockReturnValue(createMeasuredView(100, 300));
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(focusedInput);
  const [, listener] = KeyboardEvents.addListener.mock.lastCall;
  listener();
  return scrollView;
}

beforeEach(() => jest.clearAllMocks());

test("a tap on the backdrop closes the sheet", () => {
  const onClose = renderSheet();

  fireEvent.press(screen.getByTestId("backdrop", { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalled();
});

test("only Android's back button closes the sheet", () => {
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
  const onClose = renderSheet();

  addListenerSpy.mock.calls.forEach(([, listener]) => listener());

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("opening a sheet dismisses the keyboard of the screen behind it", () => {
  const dismissSpy = jest.spyOn(Keyboard, "dismiss");

  renderSheet();

  expect(dismissSpy).toHaveBeenCalled();
});

test("a screen reader reaches only the topmost sheet", () => {
  renderSheet(<Sheet title="Unit" onClose={jest.fn()} />);

  expect(screen.getByRole("heading")).toHaveTextContent("Unit");
});

test.each([
  [500, [[{ y: 172 }]]],
  [200, []],
])("an input at y = %i scrolls the sheet with %j when the keyboard opens", (inputY, expectedCalls) => {
  renderSheet();

  const scrollView = showKeyboard(createMeasuredView(inputY, 48));

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});

test("the keyboard of a web view scrolls the sheet to its end", () => {
  renderSheet();

  expect(showKeyboard(null).scrollToEnd).toHaveBeenCalled();
});
