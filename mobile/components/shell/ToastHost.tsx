import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useLayout } from "@/lib/hooks/useLayout";
import { dismissToast, useToast } from "@/lib/store/toast";
import { FLOATING_SHADOW, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 72;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useLayout();
  const { toast, footers, openSheetCount } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const bottom = Math.max(insets.bottom + MIN_BOTTOM_OFFSET, ...footers.map(({ height }) => height)) + spacing.md;
  const isAtTop = openSheetCount > 0;

  function runAction() {
    dismissToast();
    return action?.onPress();
  }

  // Only the action takes touches, so a toast never blocks what is under it.
  return (
    <KeyboardStickyView
      testID="toast-host"
      enabled={!isAtTop}
      style={[styles.host, isAtTop ? { top: insets.top + spacing.xs } : { bottom }]}
    >
      <View role="status" style={[styles.toast, hasLargeText && styles.stackedToast]}>
        <Row fill={!hasLargeText} gap="md" style={styles.message}>
          <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={isError ? "onPanelDanger" : "primary"} />
          <Text color="onPanel" style={styles.text}>
            {message}
          </Text>
        </Row>
        {action && <TextButton label={action.label} color="primary" onPress={runAction} />}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.panelTrack,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "box-none",
  },
  stackedToast: { flexDirection: "column", alignItems: "stretch" },
  message: { pointerEvents: "none" },
  text: { flex: 1 },
}));
