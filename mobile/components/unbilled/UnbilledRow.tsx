import { router } from "expo-router";

import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useUnbilledSummaryQuery } from "@/lib/queries/unbilledWork";
import { createStyles } from "@/lib/theme/theme";

/** Renders nothing if all finished work is billed, or the member may not bill it. */
export function UnbilledRow() {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { data: summary, isEnabled } = useUnbilledSummaryQuery();
  if (!isEnabled || !summary?.jobCount) return null;
  return (
    <RowGroup style={styles.group}>
      <ListRow
        title={t("billing.unbilled.summary", { count: summary.jobCount })}
        subtitle={t("billing.unbilled.balance", { amount: formatMoney(summary.balanceMinor) })}
        hasChevron
        onPress={() => router.push("/unbilled")}
      />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  group: { backgroundColor: colors.accentTint, borderColor: colors.primary },
}));
