import { render, screen } from "@testing-library/react-native";

import { NativeWebContent } from "@/lib/device/WebContent";

jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));

function postMessageFrom(url) {
  const onMessage = jest.fn();
  render(<NativeWebContent title="Card" source={{ uri: "https://pay.example.com/form?a=1" }} onMessage={onMessage} />);
  screen.getByLabelText("Card").props.onMessage({ nativeEvent: { url, data: "{}" } });
  return onMessage;
}

test.each(["https://pay.example.com", "https://pay.example.com/form?a=1"])("a message from %s is forwarded", (url) => {
  expect(postMessageFrom(url)).toHaveBeenCalledWith("{}");
});

test.each([
  "https://example.org/form",
  "http://pay.example.com/form",
  "https://pay.example.com:8443/form",
  "https://pay.example.com.example.org/form",
  "about:blank",
  "null",
])("a message from %s is dropped", (url) => {
  expect(postMessageFrom(url)).not.toHaveBeenCalled();
});
