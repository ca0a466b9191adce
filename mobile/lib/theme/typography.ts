import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import type { TextStyle } from "react-native";

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const fonts = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  amount: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  rowAmount: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, fontVariant: ["tabular-nums"] },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Text that is already large grows less, so that an amount or a long word still fits on a line. */
export const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  title: 1.5,
  header: 1.6,
  heading: 1.8,
};

/** For the text inside an input's frame. The frame draws the focus ring. */
export const inputText = {
  flex: 1,
  minWidth: 0,
  fontFamily: fonts.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: "solid",
} satisfies TextStyle;
