import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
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
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.cancel")}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, hasSidebar && styles.centered, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            entering={ENTERING_ANIMATION}
            style={[
              styles.sheet,
              layout === "list" && styles.tallSheet,
              !hasSidebar && { paddingBottom: insets.bottom },
            ]}
          >
            <Row style={styles.header}>
              <Column fill>
                <Text variant="header" role="heading" numberOfLines={2}>
                  {title}
                </Text>
              </Column>
              <IconButton icon="close" label={t("common.close")} variant="plain" onPress={() => void onClose()} />
            </Row>
            {layout === "list" ? (
              <View style={styles.list}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
                {children}
              </ScrollView>
            )}
            {footer ? (
              <Row gap="sm" align="stretch" wrap style={styles.footer}>
                {footer}
              </Row>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  tallSheet: { height: 680 },
  header: { paddingLeft: spacing.lg, padding: 6, borderBottomWidth: 1, borderColor: colors.divider },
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
