import { WebView } from "react-native-webview";

export interface WebContentProps {
  title: string;
  source: { html: string } | { uri: string };
}

/** Fills its parent. */
export function NativeWebContent({ title, source }: WebContentProps) {
  return <WebView accessibilityLabel={title} source={source} originWhitelist={["about:*", "http://*", "https://*"]} />;
}
