import { onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { create } from "zustand";

import { getDevice } from "@/lib/device/device";
import { getBackoffDelayMs } from "@/lib/domain/backoff";

const PROBE_TIMEOUT_MS = 10_000;

/** "unreachable" means that the phone has a network, but the server does not answer over it. */
type Connectivity = "online" | "offline" | "unreachable";

export const useConnectivity = create<Connectivity>(() => "online");

let activeProbe: AbortController | undefined;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

function setConnectivity(connectivity: Connectivity): void {
  useConnectivity.setState(connectivity);
  onlineManager.setOnline(connectivity === "online");
}

function cancelProbe(): void {
  activeProbe?.abort();
  activeProbe = undefined;
  clearTimeout(probeTimer);
}

async function probeServer(failureCount: number): Promise<void> {
  cancelProbe();
  activeProbe = new AbortController();
  const { signal } = activeProbe;
  const response = await axios
    .get(`${getDevice().serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS, signal })
    .catch(() => undefined);
  if (signal.aborted) return;
  activeProbe = undefined;

  // The body is checked because a captive portal also answers 200.
  const isReachable = response?.data?.status === "ok";
  if (!isReachable) probeTimer = setTimeout(() => probeServer(failureCount + 1), getBackoffDelayMs(failureCount));
  setConnectivity(isReachable ? "online" : "unreachable");
}

/** Tells one failed request from an outage. In an outage, the app acts as if offline until a later probe succeeds. */
export function checkReachability(): void {
  if (useConnectivity.getState() !== "offline" && !activeProbe) void probeServer(0);
}

/** Follows the phone's network until the returned function is called. */
export function monitorConnectivity(): () => void {
  setConnectivity("online");
  const unsubscribe = getDevice().network.subscribe((hasNetwork) => {
    cancelProbe();
    if (hasNetwork && useConnectivity.getState() === "unreachable") checkReachability();
    else setConnectivity(hasNetwork ? "online" : "offline");
  });
  return () => {
    unsubscribe();
    cancelProbe();
    setConnectivity("offline");
  };
}
