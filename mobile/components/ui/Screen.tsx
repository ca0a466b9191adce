import { Children, createContext, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { Column, Row } from "@/components/ui/Flex";
import { useLayerAccessibilityProps } from "@/components/ui/Overlay";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/ScreenHeader";
import { useLayout } from "@/lib/hooks/useLayout";
import { useToastClearance } from "@/lib/hooks/useToastClearance";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const TABLET_BUTTON_WIDTH = 240;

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

interface ActionBarProps {
  /** A choice that the buttons act on, shown above them. */
  options?: ReactNode;
  /** Buttons, each with `fill`. */
  children: ReactNode;
}

/** A phone's buttons span the bar. A tablet's keep to the right, on one line. */
export function ActionBar({ options, children }: ActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar, fontScale } = useLayout();
  const maxWidth = Children.toArray(children).length * TABLET_BUTTON_WIDTH * fontScale;
  return (
    <View style={[styles.actionBar, { paddingBottom: insets.bottom }]}>
      <Column gap="sm" style={styles.actions}>
        {options}
        <Row gap="sm" align="stretch" wrap={!hasSidebar} style={hasSidebar && [styles.tabletButtons, { maxWidth }]}>
          {children}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  actionBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  actions: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tabletButtons: { width: "100%", alignSelf: "flex-end" },
}));
