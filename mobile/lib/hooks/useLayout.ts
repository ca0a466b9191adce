import { useWindowDimensions } from "react-native";

interface Layout {
  /** A small phone or enlarged text leaves no room for controls side by side. */
  isCompact: boolean;
  hasSidebar: boolean;
  hasDetailPane: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isCompact: width / fontScale < 350, hasSidebar: width >= 768, hasDetailPane: width >= 1000, fontScale };
}
