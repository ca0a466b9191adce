import type { ViewStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 58;
export const SIDEBAR_WIDTH = 220;
export const FLOATING_SHADOW = "0 6px 16px rgba(0, 0, 0, 0.25)";

/** Keeps content readable on a tablet. */
export const contentColumn = { width: "100%", maxWidth: 900, alignSelf: "center" } satisfies ViewStyle;

/** In a wrapping row, two such children share a line equally, and a last one fills its own. */
export const halfRow = { flexGrow: 1, flexBasis: "40%" } satisfies ViewStyle;
export const wholeRow = { flexBasis: "100%" } satisfies ViewStyle;
