import { cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/components/shell/AppProviders";
import { queryClient } from "@/lib/api/queryClient";
import { resolveConfirmation } from "@/lib/store/confirmation";
import { dismissToast } from "@/lib/store/toast";

import { createFakeDevice } from "./fakeDevice";
import { BlockedWebSocket, TestWebSocket } from "./webSocket";
import { TestUser } from "../../../dev/testApi";

export const SERVER_URL = process.env.TEST_SERVER_URL;

export function createOwner(businessFields?) {
  return TestUser.createOwner(SERVER_URL, businessFields);
}

/**
 * Starts the real routes at `path`, signed in as `user` if given. Stored data survives a second call; memory does not.
 * Without `hasLiveUpdates`, a screen stays out of date after a change on the server.
 */
export async function renderApp({
  user = undefined,
  path = "/",
  device = createFakeDevice(),
  hasLiveUpdates = true,
} = {}) {
  await cleanupAsync();
  globalThis.WebSocket = hasLiveUpdates ? TestWebSocket : BlockedWebSocket;
  queryClient.clear();
  dismissToast();
  resolveConfirmation(false);
  if (user) await device.secureStorage.setItem("session-token", user.token);

  renderRouter("./app", {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders device={device}>{children}</AppProviders>,
  });
  // renderRouter installs fake timers, which would stall real HTTP.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return device;
}

/** Of several matching controls, the last is on the topmost layer. */
export async function findControl(name, role = "button") {
  return (await screen.findAllByRole(role, { name })).at(-1);
}

export async function tap(name, role = "button") {
  fireEvent.press(await findControl(name, role));
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}
