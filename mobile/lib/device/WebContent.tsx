import { WebView, type WebViewMessageEvent } from "react-native-webview";

export interface WebContentProps {
  title: string;
  source: { html: string } | { uri: string };
  /** False for a page that is shown whole, so that a drag on it scrolls its parent. */
  isScrollable?: boolean;
  /** Receives what the page posts. Messages from any origin but that of `source.uri` are dropped. */
  onMessage?: (data: string) => void;
  onLoadError?: () => void;
}

function hasSameOrigin(url: string, expectedUrl: string): boolean {
  // Android reports the sender's bare origin, and iOS its whole URL.
  return `${url}/`.startsWith(`${new URL(expectedUrl).origin}/`);
}

/** Fills its parent. */
export function NativeWebContent({ title, source, isScrollable = true, onMessage, onLoadError }: WebContentProps) {
  function forwardMessage({ nativeEvent: { url, data } }: WebViewMessageEvent) {
    if ("uri" in source && hasSameOrigin(url, source.uri)) onMessage?.(data);
  }

  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      originWhitelist={["about:*", "http://*", "https://*"]}
      scrollEnabled={isScrollable}
      onMessage={onMessage && forwardMessage}
      onError={onLoadError}
      onHttpError={onLoadError}
    />
  );
}
