import { createContext, use } from "react";

import type { Formatters } from "@/lib/i18n/formatters";

export const FormattersContext = createContext<Formatters | null>(null);

/** Formatters for the business's currency and time zone, and the phone's locale. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error("useFormatters was called outside FormattersContext.");
  return formatters;
}
