import { type ReactNode, useMemo } from "react";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { Sidebar } from "@/components/navigation/Sidebar";
import { BackgroundSync } from "@/components/shell/BackgroundSync";
import { Column } from "@/components/ui/Flex";
import { useLayerAccessibilityProps } from "@/components/ui/Overlay";
import { FormattersContext } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { createFormatters } from "@/lib/i18n/formatters";
import { AccountContext, type MemberAccount } from "@/lib/queries/account";
import { createStyles } from "@/lib/theme/theme";

/** Surrounds every screen of a signed-in member. */
export function MemberShell({ account, children }: { account: MemberAccount; children: ReactNode }) {
  const styles = useStyles();
  const { hasSidebar } = useLayout();
  const formatters = useMemo(() => createFormatters(account.business), [account.business]);

  // Sheets render at the nearest Portal.Host, which must be inside both contexts.
  return (
    <AccountContext value={account}>
      <FormattersContext value={formatters}>
        <Portal.Host>
          <SafeAreaView edges={["left", "right"]} style={styles.shell} {...useLayerAccessibilityProps()}>
            {hasSidebar && <Sidebar />}
            <Column fill>{children}</Column>
          </SafeAreaView>
        </Portal.Host>
        <BackgroundSync />
      </FormattersContext>
    </AccountContext>
  );
}

const useStyles = createStyles((colors) => ({
  shell: { flex: 1, flexDirection: "row", backgroundColor: colors.panel },
}));
