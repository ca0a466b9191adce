import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import * as SMS from "expo-sms";
import { Appearance, Linking, Platform, Pressable, Share } from "react-native";

import { NativeDatePicker } from "@/lib/device/DatePicker";
import { installDevice } from "@/lib/device/device";
import { nativePdf } from "@/lib/device/pdf";
import { nativeSecureStorage } from "@/lib/device/secureStorage";
import { nativeSystem } from "@/lib/device/system";
import { storeMemberId, storeToken } from "@/lib/store/session";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    move = jest.fn();
    constructor(...segments) {
      this.uri = segments.join("/");
    }
  },
}));
jest.mock("expo-print", () => ({ printToFileAsync: async () => ({ uri: "file:///cache/Print/1.pdf" }) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

function pickDate(date) {
  if (Platform.OS === "android") return DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, date);
  fireEvent.press(screen.getByRole("button"));
}

test("the date picker reports the picked date", () => {
  const onPick = jest.fn();
  const renderSheet = (picker, onDone) => (
    <Pressable role="button" onPress={onDone}>
      {picker}
    </Pressable>
  );
  render(<NativeDatePicker mode="date" value={new Date(2031, 2, 1)} onPick={onPick} renderSheet={renderSheet} />);

  pickDate(new Date(2031, 2, 5));

  expect(onPick.mock.calls).toEqual([[new Date(2031, 2, 5)]]);
});

test("a PDF is shared under its title", async () => {
  await nativePdf.share({ title: "Invoice 7", html: "<p>Paid</p>" });

  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/Invoice 7.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("SecureStore accepts the session's keys", async () => {
  installDevice({ secureStorage: nativeSecureStorage });

  await expect(Promise.all([storeToken("token"), storeMemberId("member")])).resolves.toBeDefined();
});

test("directions open in the platform's maps app", async () => {
  await nativeSystem.openDirections("1 Elm St #2");

  const expectedPrefix = Platform.select({ ios: "maps://?daddr=", android: "geo:0,0?q=" });
  expect(Linking.openURL).toHaveBeenCalledWith(`${expectedPrefix}1%20Elm%20St%20%232`);
});

test("a text goes to the share sheet on a device with no composer", async () => {
  SMS.isAvailableAsync.mockResolvedValue(false);
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});

  await nativeSystem.composeText("+12025550143", "On my way");

  expect(shareSpy).toHaveBeenCalledWith({ message: "On my way" });
});

test("the system color scheme removes the override", () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, "setColorScheme");

  nativeSystem.setColorScheme("system");

  expect(setColorSchemeSpy).toHaveBeenCalledWith("unspecified");
});
