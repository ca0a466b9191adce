import NodeWebSocket from "ws";

/** Node 20 has no global WebSocket. */
export class TestWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    // Unlike a phone's socket, `ws` throws an error event that has no listener.
    this.on("error", () => undefined);
  }
}

/** Never connects, as on a network that blocks WebSockets. */
export class BlockedWebSocket {
  close() {}
}
