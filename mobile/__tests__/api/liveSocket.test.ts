import { openLiveSocket } from "@/lib/api/liveSocket";
import { installDevice } from "@/lib/device/device";

import { createFakeDevice } from "../support/fakeDevice";
import { simulateServer } from "../support/simulatedServer";

function openSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  const handlers = { onTablesChanged: jest.fn(), onSessionEnded: jest.fn() };
  return { sockets, ...handlers, closeSocket: openLiveSocket({ token: "token", ...handlers }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  installDevice(createFakeDevice());
  simulateServer();
});

test("a dropped socket reconnects", () => {
  const { sockets } = openSocket();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test("a silent socket is replaced", () => {
  const { sockets } = openSocket();

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("a heartbeat keeps the socket open and reports no change", () => {
  const { sockets, onTablesChanged } = openSocket();
  jest.advanceTimersByTime(50_000);

  sockets[0].onmessage({ data: '{"tables":[]}' });
  jest.advanceTimersByTime(50_000);

  expect(sockets).toHaveLength(1);
  expect(onTablesChanged).not.toHaveBeenCalled();
});

test("an ended session is reported and not retried", () => {
  const { sockets, onSessionEnded } = openSocket();

  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test("closing cancels a scheduled reconnection", () => {
  const { sockets, closeSocket } = openSocket();
  sockets[0].onclose({ code: 1006 });

  closeSocket();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
