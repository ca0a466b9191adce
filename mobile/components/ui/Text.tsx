import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/theme";
import { MAX_FONT_SCALE, MAX_FONT_SCALES_BY_VARIANT, type TextVariant, textVariants } from "@/lib/theme/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color, align, style, ...props }: TextProps) {
  const colors = useColors();
  const defaultColor = variant === "secondary" || variant === "section" ? "secondaryText" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}
