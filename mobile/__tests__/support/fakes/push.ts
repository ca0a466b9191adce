import { randomUUID } from "node:crypto";

/** `answer` is the permission after the prompt, and `launchData` the notification whose tap starts the app. */
export function createFakePush({ answer = "denied", launchData = undefined } = {}) {
  const tapListeners = new Set();
  const token = randomUUID();
  let permission = "denied";

  return {
    token,
    tapNotification: (data) => tapListeners.forEach((listener) => listener(data)),
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => void (permission = answer)),
    subscribeToToken(listener) {
      listener(token);
      return () => undefined;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchData) listener(launchData);
      return () => void tapListeners.delete(listener);
    },
  };
}
