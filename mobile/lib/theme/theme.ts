import { StyleSheet, useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { usePreferences } from "@/lib/store/preferences";
import { type Colors, darkColors, lightColors } from "@/lib/theme/colors";
import { fonts } from "@/lib/theme/typography";

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (appearance === "system" ? systemScheme : appearance) === "dark";
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(buildStyles: (colors: Colors) => T): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    roundness: 0,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);
