import type { WebContentProps } from "@/lib/device/WebContent";

export function BrowserWebContent({ title, source }: WebContentProps) {
  const sourceProps = "html" in source ? { srcDoc: source.html } : { src: source.uri };
  return <iframe title={title} style={{ flex: 1, width: "100%", border: 0 }} {...sourceProps} />;
}
