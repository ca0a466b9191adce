import { createContext, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { Column, Row } from "@/components/ui/Flex";
import { useLayerAccessibilityProps } from "@/components/ui/Overlay";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/ScreenHeader";
import { useToastClearance } from "@/lib/hooks/useToastClearance";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export const FooterHeightContext = createContext(0);

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the keyboard. Usually an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);
  return (
    <View style={styles.screen} {...useLayerAccessibilityProps()}>
      <ScreenHeader {...headerProps} />
      <SyncBanner />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <Column fill>{children}</Column>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Holds a screen's one or two buttons, each with `fill`. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.actionBar, { paddingBottom: insets.bottom }]}>
      <Row gap="sm" align="stretch" wrap style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  actionBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  actions: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
