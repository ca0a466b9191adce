import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
