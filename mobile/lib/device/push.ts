import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const ANDROID_CHANNEL_ID = "default";

/** "unavailable" means that this build cannot receive push notifications at all. */
type PushPermission = "granted" | "denied" | "unavailable";
type PushData = Record<string, unknown>;

/** Each `subscribe` method returns the function that unsubscribes. */
export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, if the system still allows it. `channelName` appears in Android's settings. */
  requestPermission(channelName: string): Promise<void>;
  /** Calls `listener` with the APNs or FCM token, and again when it changes. Needs the permission. */
  subscribeToToken(listener: (token: string) => void): () => void;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
}

/** `content.data` is filled only for payloads in Expo's own format. Other senders' data is on the trigger. */
function getPushData({ notification }: Notifications.NotificationResponse): PushData {
  const { content, trigger } = notification.request;
  const pushTrigger = trigger && "type" in trigger && trigger.type === "push" ? trigger : undefined;
  return { ...pushTrigger?.payload, ...pushTrigger?.remoteMessage?.data, ...content.data };
}

export const nativePush: PushAdapter = {
  async getPermission() {
    // Expo Go throws on a token request on Android, and on iOS returns a token for Expo's own app.
    if (isRunningInExpoGo()) return "unavailable";
    return (await Notifications.getPermissionsAsync()).granted ? "granted" : "denied";
  },
  async requestPermission(channelName) {
    if (isRunningInExpoGo()) return;
    // Android shows no prompt until the app has a channel.
    if (Platform.OS === "android") {
      const channel = { name: channelName, importance: Notifications.AndroidImportance.HIGH };
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, channel);
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },
  subscribeToToken(listener) {
    let isSubscribed = true;
    const reportToken = ({ data }: Notifications.DevicePushToken) => isSubscribed && listener(data);
    const subscription = Notifications.addPushTokenListener(reportToken);
    // It rejects in a build without push credentials, where the in-app notifications still work.
    Notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  subscribeToTaps(listener) {
    // Without a handler, a notification that arrives while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(getPushData(response));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
