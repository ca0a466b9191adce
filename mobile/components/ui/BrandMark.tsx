import Svg, { Path } from "react-native-svg";

import { useColors } from "@/lib/theme/theme";

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path d="M4 2h24v28l-4-3.5-4 3.5-4-3.5-4 3.5-4-3.5L4 30z" fill={colors.primary} />
      <Path d="m10 14 4 4 8.5-8.5" fill="none" stroke={colors.onPrimary} strokeWidth={3.4} />
    </Svg>
  );
}
