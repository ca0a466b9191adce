import { useEffect } from "react";

import type { WebContentProps } from "@/lib/device/WebContent";

export function BrowserWebContent({ title, source, onMessage }: WebContentProps) {
  const expectedOrigin = "uri" in source ? new URL(source.uri).origin : undefined;

  useEffect(() => {
    function forwardMessage({ origin, data }: MessageEvent) {
      if (origin === expectedOrigin) onMessage?.(data);
    }
    addEventListener("message", forwardMessage);
    return () => removeEventListener("message", forwardMessage);
  }, [expectedOrigin, onMessage]);

  const sourceProps = "html" in source ? { srcDoc: source.html } : { src: source.uri };
  return <iframe title={title} style={{ flex: 1, width: "100%", border: 0 }} {...sourceProps} />;
}
