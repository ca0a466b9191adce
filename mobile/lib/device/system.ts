import * as SMS from "expo-sms";
import { Appearance, Linking, Platform, Share } from "react-native";

export interface SystemAdapter {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens the phone's maps app with directions to `destination`: an address, or "lat,lng". */
  openDirections(destination: string): Promise<void>;
  composeText(phone: string, body: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Makes system surfaces, such as the keyboard and pickers, follow the app's color scheme. */
  setColorScheme(scheme: "system" | "light" | "dark"): void;
}

export const nativeSystem: SystemAdapter = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openDirections(destination) {
    const prefix = Platform.OS === "ios" ? "maps://?daddr=" : "geo:0,0?q=";
    return Linking.openURL(prefix + encodeURIComponent(destination));
  },
  async composeText(phone, body) {
    // A tablet may have no composer, but can still pass the text to a messaging app.
    if (await SMS.isAvailableAsync()) await SMS.sendSMSAsync(phone, body);
    else await Share.share({ message: body });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
};
