import { setImmediate as flushPromises } from "node:timers/promises";

import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { nativePush } from "@/lib/device/push";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { targetType: "job", targetId: "job-1" };

function setLaunchNotification({ data = undefined, ...trigger }) {
  const request = { content: { data }, trigger: { type: "push", ...trigger } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
}

beforeEach(() => {
  Object.values(Notifications).forEach((member) => member.mockReset?.());
  isRunningInExpoGo.mockReturnValue(false);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test("push is unavailable in Expo Go, with no prompt", async () => {
  isRunningInExpoGo.mockReturnValue(true);

  await nativePush.requestPermission("Jobs");

  expect(await nativePush.getPermission()).toBe("unavailable");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])("the prompt follows canAskAgain of %s", async (canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  await nativePush.requestPermission("Jobs");

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(canAskAgain ? 1 : 0);
});

test("only Android gets a channel", async () => {
  await nativePush.requestPermission("Jobs");

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("the device token and its replacement are reported", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "first" });
  const listener = jest.fn();
  nativePush.subscribeToToken(listener);
  await flushPromises();

  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  emitToken({ data: "second" });

  expect(listener.mock.calls).toEqual([["first"], ["second"]]);
});

test("a failed token request reports nothing", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("Firebase is not initialized"));
  const listener = jest.fn();

  nativePush.subscribeToToken(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ["APNs", { payload: TARGET }],
  ["FCM", { remoteMessage: { data: TARGET } }],
  ["Expo", { data: TARGET }],
])("the tap that launched the app is read from a payload in %s format", (_format, fields) => {
  setLaunchNotification(fields);
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

test("a handled tap is cleared, so that the next sign-in does not open it again", () => {
  setLaunchNotification({ data: TARGET });

  nativePush.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
