import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { SheetScrollView } from "@/components/ui/SheetScrollView";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { registerOpenSheet } from "@/lib/store/toast";
import { FLOATING_SHADOW, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const ENTERING_ANIMATION = FadeInDown.duration(160);

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** `form` is padded and `rows` is not; both scroll. `list` is as tall as possible, and its child scrolls. */
  layout?: "form" | "rows" | "list";
  /** Buttons, each with `fill`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, or a centered panel on a tablet. It is open while it is mounted. */
export function Sheet({ title, onClose, layout = "form", footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const isScreenFocused = useIsFocused();
  const bottomInset = hasSidebar ? 0 : insets.bottom;

  // This runs before the portal mounts its content, so an input with `autoFocus` still gets the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => (isScreenFocused ? registerOpenSheet() : undefined), [isScreenFocused]);

  // A portal draws above the whole stack, so it would cover a screen that a notification or a link opens.
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <Overlay onDismiss={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={[styles.container, hasSidebar && styles.centered, { paddingTop: insets.top + spacing.md }]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            entering={ENTERING_ANIMATION}
            style={[styles.sheet, layout === "list" && styles.tallSheet, { paddingBottom: bottomInset }]}
          >
            <Row style={styles.header}>
              <Column fill style={styles.title}>
                <Text variant="header" role="heading" numberOfLines={2}>
                  {title}
                </Text>
              </Column>
              <IconButton icon="close" label={t("common.close")} variant="plain" onPress={() => void onClose()} />
            </Row>
            {layout === "list" ? (
              <View style={styles.list}>{children}</View>
            ) : (
              <SheetScrollView contentContainerStyle={styles[layout]}>{children}</SheetScrollView>
            )}
            {footer ? (
              <Row gap="sm" align="stretch" wrap style={styles.footer}>
                {footer}
              </Row>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </Overlay>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
    boxShadow: FLOATING_SHADOW,
  },
  tallSheet: { height: 680 },
  header: { paddingLeft: spacing.lg, padding: 6, borderBottomWidth: 1, borderColor: colors.divider },
  title: { paddingVertical: spacing.sm },
  form: { gap: spacing.lg, padding: spacing.lg },
  rows: { paddingVertical: spacing.sm },
  list: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
