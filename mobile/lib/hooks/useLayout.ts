import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/lib/theme/typography";

interface Layout {
  /** A small phone or enlarged text leaves no room for controls side by side. */
  isCompact: boolean;
  /** Labels no longer fit in a fixed share of the width. */
  hasLargeText: boolean;
  hasSidebar: boolean;
  hasDetailPane: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    isCompact: width / fontScale < 350,
    hasLargeText: fontScale > 1.2,
    hasSidebar: width >= 768,
    hasDetailPane: width >= 1000,
    fontScale,
  };
}
