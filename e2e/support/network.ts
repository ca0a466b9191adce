import type { Page, WebSocketRoute } from "@playwright/test";

import { SERVER_URL } from "./ports";

/** "unreachable" is a network on which the server does not answer. */
type NetworkState = "online" | "offline" | "unreachable";

/**
 * Returns the function that sets the page's network state. Call it before the page loads. Unlike Playwright's
 * `setOffline`, it leaves the preview's own files loadable, as a phone's installed code is.
 */
export async function controlNetwork(page: Page): Promise<(state: NetworkState) => Promise<void>> {
  let currentState: NetworkState = "online";
  const sockets: WebSocketRoute[] = [];

  await page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { get: () => sessionStorage.getItem("network") !== "offline" }),
  );
  await page.route(`${SERVER_URL}/**`, (route) => (currentState === "online" ? route.fallback() : route.abort()));
  await page.routeWebSocket(/\/api\/v1\/live$/, async (socket) => {
    if (currentState !== "online") return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });

  return async function setNetworkState(state) {
    currentState = state;
    await page.evaluate((value) => {
      sessionStorage.setItem("network", value);
      dispatchEvent(new Event(navigator.onLine ? "online" : "offline"));
    }, state);
    if (state !== "online") await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

export async function waitForPrefetch(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    ["account", "jobWindow", "customerDirectory", "catalog"].every((resource) =>
      Object.keys(localStorage).some((key) => key.includes(`["${resource}"]`)),
    ),
  );
}
