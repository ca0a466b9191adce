import { API_PREFIX } from "@/lib/api/client";
import { checkReachability } from "@/lib/api/connectivity";
import { toServerUrl } from "@/lib/api/transport";
import { getBackoffDelayMs } from "@/lib/domain/backoff";

const SESSION_ENDED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;

interface LiveSocketOptions {
  token: string;
  onTablesChanged: (tables: string[]) => void;
  onSessionEnded: () => void;
}

/** Keeps a socket to the server open, reconnecting with backoff, until the returned function is called. */
export function openLiveSocket({ token, onTablesChanged, onSessionEnded }: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnection() {
    closeSocket();
    checkReachability();
    replaceTimer(connectSocket, getBackoffDelayMs(failureCount++));
  }

  function connectSocket() {
    socket = new WebSocket(toServerUrl(`${API_PREFIX}/live`).replace(/^http/, "ws"));
    replaceTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      replaceTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      const { tables }: { tables: string[] } = JSON.parse(data);
      if (tables.length > 0) onTablesChanged(tables);
    };
    socket.onclose = ({ code }) => {
      if (code !== SESSION_ENDED_CLOSE_CODE) return scheduleReconnection();
      closeSocket();
      onSessionEnded();
    };
  }

  connectSocket();
  return closeSocket;
}
